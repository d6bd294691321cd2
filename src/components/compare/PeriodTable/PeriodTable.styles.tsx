import { StyleSheet } from 'react-native';
import { Colors, Sizes, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    table: { gap: 0, paddingBottom: Spacing.tight },
    headingRow: { flexDirection: 'row', paddingBottom: Spacing.gutter },
    heading: { flex: 1, alignItems: 'center', gap: Spacing.small },
    tiles: { flexDirection: 'row', gap: Spacing.tight },
    row: {
        minHeight: Sizes.touchTarget,
        flexDirection: 'row',
        borderTopWidth: StyleSheet.hairlineWidth,
        borderTopColor: Colors.divider,
    },
    rowLabel: { width: 64, justifyContent: 'center' },
    cell: { flex: 1 },
    centered: { textAlign: 'center' },
});
