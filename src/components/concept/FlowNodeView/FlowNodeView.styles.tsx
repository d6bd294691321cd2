import { StyleSheet } from 'react-native';
import { Spacing } from '@/Theme';

export const LARGE_TILE_SIZE = 36;
export const SMALL_TILE_SIZE = 24;

export const styles = StyleSheet.create({
    node: { flex: 1, gap: Spacing.tight },
    wideNode: { flex: 1.8 },
    value: {
        minHeight: LARGE_TILE_SIZE,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignContent: 'center',
        justifyContent: 'center',
        gap: Spacing.tight,
    },
    group: { flexDirection: 'row', gap: 1 },
    absent: { opacity: 0.4 },
    text: { flexShrink: 1, textAlign: 'center' },
});
