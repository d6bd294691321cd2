import { StyleSheet } from 'react-native';
import { Colors, Radii, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    search: { paddingHorizontal: Spacing.medium, paddingBottom: Spacing.gutter },
    row: { paddingRight: Spacing.medium, borderRadius: Radii.card, backgroundColor: Colors.card },
});
