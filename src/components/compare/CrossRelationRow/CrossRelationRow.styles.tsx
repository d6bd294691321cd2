import { StyleSheet } from 'react-native';
import { Colors, Radii, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', paddingVertical: Spacing.tight, borderRadius: Radii.input },
    members: { width: '28%' },
    member: { alignItems: 'center', gap: Spacing.small },
    first: { flexDirection: 'row', paddingRight: Spacing.small },
    second: { flexDirection: 'row-reverse', paddingLeft: Spacing.small },
    positions: { flex: 1 },
    rightAligned: { textAlign: 'right' },
    stroke: { flex: 1, height: 1.5 },
    label: {
        paddingHorizontal: Spacing.gutter,
        paddingVertical: Spacing.tight,
        borderRadius: Radii.button,
        backgroundColor: Colors.bar,
    },
});
