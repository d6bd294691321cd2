import { StyleSheet } from 'react-native';
import { Colors, Radii, Sizes, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    chip: {
        minHeight: 32,
        minWidth: Sizes.touchTarget,
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: Spacing.tight,
        paddingHorizontal: 12,
        paddingVertical: Spacing.tight,
        borderRadius: Radii.button,
    },
    selected: { backgroundColor: Colors.accentSurface },
    label: { flexShrink: 1 },
});
