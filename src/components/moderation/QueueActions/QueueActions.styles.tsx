import { StyleSheet } from 'react-native';
import { Sizes, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    button: { flexGrow: 1, minWidth: '30%', minHeight: Sizes.touchTarget, paddingHorizontal: Spacing.gutter },
});
