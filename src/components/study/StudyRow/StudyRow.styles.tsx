import { StyleSheet } from 'react-native';
import { Colors, Radii, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    list: { paddingHorizontal: Spacing.gutter, paddingBottom: Spacing.large },
    // A margin, because FlatList leaves `gap` out of its offset estimates.
    row: {
        gap: Spacing.small,
        marginTop: Spacing.small,
        paddingHorizontal: Spacing.medium,
        paddingVertical: Spacing.gutter,
        borderRadius: Radii.card,
        backgroundColor: Colors.card,
    },
    heading: { flexDirection: 'row', alignItems: 'center', gap: Spacing.gutter },
    names: { flex: 1 },
    category: { maxWidth: '35%', textAlign: 'right' },
});
