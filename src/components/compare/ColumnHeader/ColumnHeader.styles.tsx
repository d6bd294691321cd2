import { StyleSheet } from 'react-native';
import { Radii, Sizes, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    bar: { flexDirection: 'row', paddingHorizontal: Spacing.medium },
    header: {
        flex: 1,
        minHeight: Sizes.touchTarget,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: Spacing.tight,
        paddingHorizontal: Spacing.small,
        borderRadius: Radii.button,
    },
    title: { flexShrink: 1, textAlign: 'center' },
});
