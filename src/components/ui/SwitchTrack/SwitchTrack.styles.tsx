import { StyleSheet } from 'react-native';
import { Colors, Radii } from '@/Theme';

export const styles = StyleSheet.create({
    track: { padding: 3, borderRadius: Radii.button, backgroundColor: Colors.switchTrack },
    activeTrack: { backgroundColor: Colors.accent },
    thumb: { borderRadius: Radii.button, backgroundColor: Colors.text },
});
