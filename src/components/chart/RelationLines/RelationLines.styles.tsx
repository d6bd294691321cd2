import { StyleSheet } from 'react-native';
import { Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    title: { paddingHorizontal: Spacing.gutter, paddingTop: Spacing.gutter, paddingBottom: 2 },
    empty: { paddingHorizontal: Spacing.gutter, paddingVertical: Spacing.tight },
});
