import { StyleSheet } from 'react-native';
import { Colors, Radii, Spacing } from '@/Theme';

export const TILE_SIZE = 28;

export const styles = StyleSheet.create({
    row: { flexDirection: 'row', paddingHorizontal: Spacing.gutter, paddingBottom: Spacing.gutter },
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
