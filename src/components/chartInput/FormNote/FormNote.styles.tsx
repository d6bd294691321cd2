import { StyleSheet } from 'react-native';
import { Colors, Radii, Sizes, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    note: {
        minHeight: Sizes.touchTarget,
        flexDirection: 'row',
        alignItems: 'center',
        gap: Spacing.gutter,
        padding: Spacing.gutter,
        borderRadius: Radii.input,
        backgroundColor: Colors.bar,
    },
    message: { flex: 1 },
});
