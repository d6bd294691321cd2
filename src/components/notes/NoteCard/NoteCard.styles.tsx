import { StyleSheet } from 'react-native';
import { Colors, Radii, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    card: { gap: Spacing.tight, padding: Spacing.medium, borderRadius: Radii.card, backgroundColor: Colors.card },
    header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
