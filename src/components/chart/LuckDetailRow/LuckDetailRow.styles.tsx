import { StyleSheet } from 'react-native';
import { Radii } from '@/Theme';

export const TERM_COLUMN_WIDTH = '15.5%';

export const styles = StyleSheet.create({
    row: { minHeight: 36, flexDirection: 'row', alignItems: 'center' },
    tile: { alignSelf: 'stretch', justifyContent: 'center', paddingRight: 2 },
    pillar: { flex: 1, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center' },
    term: { width: TERM_COLUMN_WIDTH, alignSelf: 'stretch', justifyContent: 'center', borderRadius: Radii.input },
});
