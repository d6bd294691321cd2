import { StyleSheet } from 'react-native';
import { Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    indicator: { flexGrow: 1, padding: Spacing.large },
});
