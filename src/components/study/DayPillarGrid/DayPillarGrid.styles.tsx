import { StyleSheet } from 'react-native';
import { Radii, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
    cell: { flex: 1, alignItems: 'center', gap: Spacing.tight, borderRadius: Radii.input },
});
