import { StyleSheet } from 'react-native';
import { Sizes, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    row: {
        minHeight: Sizes.touchTarget,
        flexDirection: 'row',
        alignItems: 'center',
        gap: Spacing.gutter,
        paddingVertical: Spacing.tight,
    },
    value: { maxWidth: '45%', textAlign: 'right' },
});
