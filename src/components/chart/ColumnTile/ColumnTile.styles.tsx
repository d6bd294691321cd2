import { StyleSheet } from 'react-native';
import { Colors, Radii } from '@/Theme';

export const styles = StyleSheet.create({
    ring: { alignSelf: 'center', padding: 1, borderWidth: 2, borderRadius: Radii.tile + 3, borderColor: 'transparent' },
    dayStemRing: { borderColor: Colors.accent },
    voidRing: { padding: 2, borderWidth: 1, borderStyle: 'dashed', borderColor: Colors.text },
});
