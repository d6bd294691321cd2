import { StyleSheet } from 'react-native';
import { Sizes, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    heading: {
        minHeight: Sizes.denseTouchTarget,
        flexShrink: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: Spacing.tight,
    },
    title: { flexShrink: 1 },
});
