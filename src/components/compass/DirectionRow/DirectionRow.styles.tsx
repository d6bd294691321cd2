import { StyleSheet } from 'react-native';
import { Colors, Radii, Sizes, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', borderTopWidth: 1, borderTopColor: Colors.divider },
    star: { flex: 1, minHeight: Sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: Spacing.gutter },
    name: { flex: 1 },
    direction: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
    mountain: {
        minWidth: Sizes.denseTouchTarget,
        minHeight: 30,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: Radii.input,
    },
    bearing: { minWidth: 88, textAlign: 'right' },
});
