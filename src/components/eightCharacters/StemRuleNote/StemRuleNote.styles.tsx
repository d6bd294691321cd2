import { StyleSheet } from 'react-native';
import { Radii, Sizes, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    note: {
        minHeight: Sizes.touchTarget,
        flexDirection: 'row',
        alignItems: 'center',
        gap: Spacing.gutter,
        paddingHorizontal: Spacing.tight,
        borderRadius: Radii.input,
    },
    text: { flex: 1 },
});
