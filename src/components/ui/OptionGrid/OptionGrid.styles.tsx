import { StyleSheet } from 'react-native';
import { Colors, Radii, Sizes } from '@/Theme';

export const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap' },
    option: {
        minHeight: Sizes.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: Radii.tile,
        borderWidth: 1,
        borderColor: 'transparent',
    },
    selected: { backgroundColor: Colors.accentSurface, borderColor: Colors.accent },
});
