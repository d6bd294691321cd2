import { StyleSheet } from 'react-native';
import { Sizes, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    // The negative margin lets the touch target use the gaps between the cards.
    line: {
        minHeight: Sizes.touchTarget,
        marginVertical: -Spacing.gutter,
        paddingHorizontal: Spacing.medium,
        flexDirection: 'row',
        alignItems: 'center',
        gap: Spacing.small,
    },
    summary: { flex: 1 },
});
