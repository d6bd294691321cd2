import { StyleSheet } from 'react-native';
import { Radii, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', minHeight: 36 },
    tiles: { flexDirection: 'row' },
    tile: { paddingVertical: Spacing.small, paddingRight: 2 },
    term: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', borderRadius: Radii.input },
});
