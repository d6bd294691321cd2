import { StyleSheet } from 'react-native';
import { Colors, Radii, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    card: { gap: Spacing.small, padding: Spacing.gutter },
    positions: { borderRadius: Radii.tile, backgroundColor: Colors.bar },
    position: { alignItems: 'center', paddingVertical: Spacing.tight },
});
