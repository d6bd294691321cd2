import { StyleSheet } from 'react-native';
import { Sizes, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: Spacing.tight },
    term: { minHeight: Sizes.denseTouchTarget, minWidth: Sizes.denseTouchTarget, justifyContent: 'center' },
});
