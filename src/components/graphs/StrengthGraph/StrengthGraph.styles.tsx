import { StyleSheet } from 'react-native';
import { Colors, Radii } from '@/Theme';

export const styles = StyleSheet.create({
    graph: { flexDirection: 'row', alignSelf: 'center' },
    plot: { position: 'absolute', borderRadius: Radii.input, backgroundColor: Colors.bar },
    columns: { flexDirection: 'row' },
});
