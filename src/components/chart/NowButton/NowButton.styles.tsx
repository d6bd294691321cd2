import { StyleSheet } from 'react-native';
import { Sizes, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    button: { minHeight: Sizes.denseTouchTarget, flexDirection: 'row', alignItems: 'center', gap: Spacing.tight },
});
