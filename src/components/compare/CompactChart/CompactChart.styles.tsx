import { StyleSheet } from 'react-native';
import { Colors, Radii, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    summary: { alignItems: 'center', gap: Spacing.gutter, marginTop: -Spacing.small },
    pillars: { width: '100%', maxWidth: 220, flexDirection: 'row' },
    pillar: { flex: 1, alignItems: 'center', gap: Spacing.tight },
    emptyTile: {
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: Radii.input,
        backgroundColor: Colors.bar,
    },
    birth: { textAlign: 'center' },
});
