import { StyleSheet } from 'react-native';
import { Colors, Radii, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    card: { gap: Spacing.gutter, padding: Spacing.medium, borderRadius: Radii.card, backgroundColor: Colors.card },
    titleRow: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: Spacing.gutter,
    },
    title: { flexShrink: 1 },
});
