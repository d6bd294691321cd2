import { StyleSheet } from 'react-native';
import { Radii } from '@/Theme';

export const styles = StyleSheet.create({
    row: { minHeight: 36, flexDirection: 'row', alignItems: 'center' },
    tile: { alignSelf: 'stretch', justifyContent: 'center', paddingRight: 2 },
    term: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', borderRadius: Radii.input },
});
