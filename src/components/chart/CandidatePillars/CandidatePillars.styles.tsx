import { StyleSheet } from 'react-native';
import { Colors, Radii, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    panel: {
        flex: 1,
        paddingHorizontal: Spacing.tight,
        paddingVertical: Spacing.gutter,
        borderRadius: Radii.tile,
        backgroundColor: Colors.bar,
    },
    text: { textAlign: 'center' },
    // Grows, so that the pillars of both panels align when one condition wraps.
    condition: { flexGrow: 1, paddingBottom: Spacing.small },
    columns: { flexDirection: 'row' },
    column: { flex: 1, alignItems: 'center', gap: 2 },
    character: { height: 28, justifyContent: 'center' },
});
