import { StyleSheet } from 'react-native';
import { Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    container: { flex: 1 },
    emptyMessage: { padding: Spacing.large, textAlign: 'center' },
});
