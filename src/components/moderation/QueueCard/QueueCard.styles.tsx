import { StyleSheet } from 'react-native';
import { Colors, Radii, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    pills: { rowGap: Spacing.small },
    quote: { gap: Spacing.tight, padding: Spacing.gutter, borderRadius: Radii.tile, backgroundColor: Colors.bar },
});
