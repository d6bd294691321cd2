import { StyleSheet } from 'react-native';
import { Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    row: { gap: Spacing.small, paddingHorizontal: Spacing.gutter, paddingVertical: Spacing.small },
});
