import { StyleSheet } from 'react-native';
import { Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    segments: { paddingHorizontal: Spacing.gutter, paddingVertical: Spacing.small },
});
