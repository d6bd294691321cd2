import { StyleSheet } from 'react-native';
import { Colors, Radii } from '@/Theme';

export const styles = StyleSheet.create({
    cell: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
    tile: { marginVertical: 3, borderWidth: 1, borderRadius: Radii.tile, borderColor: Colors.divider },
});
