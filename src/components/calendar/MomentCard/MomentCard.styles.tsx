import { StyleSheet } from 'react-native';
import { Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: Spacing.small, paddingTop: Spacing.tight },
    clock: { flex: 1, paddingTop: Spacing.gutter },
    column: { alignItems: 'center', gap: 2 },
});
