import { StyleSheet } from 'react-native';
import { Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    dials: { flexDirection: 'row', gap: Spacing.large },
});
