import { StyleSheet } from 'react-native';
import { Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    footer: { gap: Spacing.gutter, padding: Spacing.gutter },
});
