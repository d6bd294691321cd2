import { StyleSheet } from 'react-native';
import { Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    totals: { flexDirection: 'row', gap: Spacing.gutter },
    total: { flex: 1, alignItems: 'center', gap: 0, paddingHorizontal: 0 },
});
