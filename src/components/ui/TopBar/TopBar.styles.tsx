import { StyleSheet } from 'react-native';
import { Sizes, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    bar: {
        minHeight: Sizes.header,
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: Spacing.medium,
        paddingRight: Spacing.small,
    },
    barWithBack: { paddingLeft: Spacing.tight },
    center: { flex: 1, paddingVertical: Spacing.tight },
});
