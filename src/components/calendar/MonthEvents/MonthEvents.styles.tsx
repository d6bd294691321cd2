import { StyleSheet } from 'react-native';
import { Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    card: { gap: Spacing.tight },
    row: { flexDirection: 'row', gap: Spacing.gutter },
    date: { minWidth: 56, paddingVertical: Spacing.tight },
    events: { flex: 1 },
});
