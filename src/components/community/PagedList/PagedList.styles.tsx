import { StyleSheet } from 'react-native';
import { Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    header: { gap: Spacing.gutter },
    empty: { flexGrow: 1 },
});
