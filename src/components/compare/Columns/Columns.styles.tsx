import { StyleSheet } from 'react-native';
import { Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: Spacing.large },
    column: { flex: 1 },
});
