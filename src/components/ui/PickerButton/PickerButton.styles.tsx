import { StyleSheet } from 'react-native';
import { Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    picker: { alignItems: 'center', paddingBottom: Spacing.gutter },
});
