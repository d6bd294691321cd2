import { StyleSheet } from 'react-native';
import { Colors, Radii, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    readout: { gap: Spacing.small },
    row: { flexDirection: 'row', alignItems: 'center', gap: Spacing.tight },
    title: { flex: 1 },
    stage: {
        flex: 1,
        alignItems: 'center',
        paddingVertical: Spacing.tight,
        borderRadius: Radii.tile,
        backgroundColor: Colors.bar,
    },
});
