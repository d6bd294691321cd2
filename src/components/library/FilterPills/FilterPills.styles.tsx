import { StyleSheet } from 'react-native';
import { Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    pills: { gap: Spacing.small, paddingHorizontal: Spacing.gutter, paddingVertical: Spacing.small },
});
