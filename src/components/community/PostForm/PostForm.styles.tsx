import { StyleSheet } from 'react-native';
import { Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    actions: { flexDirection: 'row', alignItems: 'center', gap: Spacing.gutter, padding: Spacing.gutter },
    submitButton: { flex: 1 },
});
