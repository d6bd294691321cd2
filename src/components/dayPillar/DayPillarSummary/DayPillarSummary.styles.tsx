import { StyleSheet } from 'react-native';
import { Colors, Sizes, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: Spacing.medium },
    tiles: { gap: Spacing.tight },
    description: { flex: 1, gap: Spacing.tight },
    facts: { paddingTop: Spacing.tight, borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: Colors.divider },
    fact: {
        minHeight: Sizes.touchTarget,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        alignContent: 'center',
        justifyContent: 'space-between',
        columnGap: Spacing.gutter,
        paddingVertical: 2,
    },
});
