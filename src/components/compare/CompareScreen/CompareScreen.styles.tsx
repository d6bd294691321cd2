import { StyleSheet } from 'react-native';
import { Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    modes: { paddingHorizontal: Spacing.gutter, paddingVertical: Spacing.small },
});
