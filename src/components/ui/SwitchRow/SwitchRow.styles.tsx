import { StyleSheet } from 'react-native';
import { Colors, Radii } from '@/Theme';

export const styles = StyleSheet.create({
    track: { width: 46, padding: 3, borderRadius: Radii.button, backgroundColor: Colors.switchTrack },
    activeTrack: { backgroundColor: Colors.accent },
    thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: Colors.text },
});
