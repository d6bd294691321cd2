import { StyleSheet } from 'react-native';
import { Colors, Radii, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    container: { gap: Spacing.small },
    track: { height: Spacing.small, overflow: 'hidden', borderRadius: Radii.input, backgroundColor: Colors.bar },
    fill: { flex: 1, backgroundColor: Colors.accent },
});
