import { StyleSheet } from 'react-native';
import { Colors, Radii, Spacing } from '@/Theme';

export const TILE_SIZE = 28;

export const styles = StyleSheet.create({
    // One height with and without pillars, so that the form does not move while the user types.
    row: {
        minHeight: 50,
        flexDirection: 'row',
        alignItems: 'center',
        marginHorizontal: Spacing.gutter,
        marginBottom: Spacing.gutter,
    },
    placeholder: { paddingHorizontal: Spacing.gutter, borderRadius: Radii.card, backgroundColor: Colors.bar },
    placeholderText: { flex: 1, textAlign: 'center' },
    column: { flex: 1, alignItems: 'center', gap: Spacing.tight, borderRadius: Radii.input },
    emptySlot: {
        width: 2 * TILE_SIZE + Spacing.tight,
        height: TILE_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: Radii.input,
        backgroundColor: Colors.card,
    },
});
