import { StyleSheet } from 'react-native';
import { Colors, Radii } from '@/Theme';

export const styles = StyleSheet.create({
    label: { flexDirection: 'row', alignItems: 'center', borderRadius: Radii.input, backgroundColor: Colors.divider },
    total: { borderRadius: Radii.button, borderWidth: 1, borderColor: Colors.text, backgroundColor: Colors.bar },
    title: { flex: 1, textAlign: 'center' },
});
