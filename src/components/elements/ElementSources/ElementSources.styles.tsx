import { StyleSheet } from 'react-native';
import { Colors, Radii, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    sources: {
        gap: Spacing.small,
        marginBottom: Spacing.gutter,
        padding: Spacing.gutter,
        borderRadius: Radii.tile,
        backgroundColor: Colors.bar,
    },
    source: { flexDirection: 'row', alignItems: 'center', gap: Spacing.gutter },
    description: { flex: 1, minHeight: 28, justifyContent: 'center' },
});
