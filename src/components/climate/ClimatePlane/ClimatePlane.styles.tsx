import { StyleSheet } from 'react-native';
import { Colors, Radii, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    plane: { alignSelf: 'center', gap: Spacing.tight },
    corners: { flexDirection: 'row', justifyContent: 'space-between' },
    plot: { overflow: 'hidden', borderRadius: Radii.tile, backgroundColor: Colors.bar },
});
