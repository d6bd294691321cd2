import { StyleSheet } from 'react-native';
import { Colors, Radii, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    table: { padding: Spacing.tight, borderRadius: Radii.tile, backgroundColor: Colors.bar },
});
