import { StyleSheet } from 'react-native';
import { Colors, Radii, Sizes, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: Spacing.gutter, borderRadius: Radii.tile },
    emblem: {
        width: Sizes.touchTarget,
        height: Sizes.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: Radii.tile,
        backgroundColor: Colors.bar,
    },
});
