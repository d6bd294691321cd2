import { StyleSheet } from 'react-native';
import { Radii, Sizes, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    titleButton: {
        flex: 1,
        minHeight: Sizes.touchTarget,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 2,
        paddingLeft: Spacing.gutter,
        borderRadius: Radii.tile,
    },
    title: { flexShrink: 1 },
    today: { paddingHorizontal: 8 },
    rangeNote: { paddingHorizontal: Spacing.gutter, paddingBottom: Spacing.tight },
});
