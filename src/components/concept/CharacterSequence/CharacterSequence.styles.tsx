import { StyleSheet } from 'react-native';
import { Colors, Radii, Sizes, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    grid: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        padding: Spacing.tight,
        borderRadius: Radii.tile,
        backgroundColor: Colors.bar,
    },
    cell: {
        flexGrow: 1,
        justifyContent: 'center',
        gap: Spacing.small,
        paddingVertical: Spacing.tight,
        borderWidth: 1.5,
        borderColor: 'transparent',
        borderRadius: Radii.input,
    },
    currentCell: { borderColor: Colors.accent },
    content: { alignItems: 'center' },
    caption: { textAlign: 'center' },
    term: { minHeight: Sizes.touchTarget, marginHorizontal: 1, backgroundColor: Colors.card },
});
