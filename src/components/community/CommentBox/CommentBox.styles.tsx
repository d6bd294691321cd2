import { StyleSheet } from 'react-native';
import { Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    box: { gap: Spacing.small, padding: Spacing.gutter },
});
