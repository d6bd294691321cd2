import { StyleSheet } from 'react-native';
import { Colors, Radii, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    card: { gap: Spacing.gutter, padding: Spacing.medium, borderRadius: Radii.card, backgroundColor: Colors.card },
    summary: { flexDirection: 'row', alignItems: 'flex-start', gap: Spacing.gutter },
    text: { flex: 1, gap: Spacing.tight },
    tags: { flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.small },
    footer: { flexDirection: 'row', alignItems: 'center', gap: Spacing.tight },
});
