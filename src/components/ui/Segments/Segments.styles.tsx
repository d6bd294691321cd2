import { StyleSheet } from 'react-native';
import { Colors, Radii, Sizes, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    track: { flexDirection: 'row', borderRadius: Radii.button },
    segment: {
        flex: 1,
        minHeight: Sizes.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
        padding: Spacing.tight,
        borderRadius: Radii.button,
        borderWidth: 1,
        borderColor: 'transparent',
    },
    selected: { backgroundColor: Colors.accentSurface, borderColor: Colors.accent },
    label: { textAlign: 'center' },
});
