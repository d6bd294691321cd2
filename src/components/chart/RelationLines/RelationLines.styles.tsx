import { StyleSheet } from 'react-native';
import { Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    title: { paddingHorizontal: Spacing.small, paddingTop: Spacing.gutter, paddingBottom: 2 },
    empty: { paddingHorizontal: Spacing.small, paddingVertical: Spacing.tight },
});
