import { StyleSheet } from 'react-native';
import { Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    summary: {
        minHeight: 66,
        flexDirection: 'row',
        alignItems: 'center',
        gap: Spacing.small,
        paddingVertical: Spacing.gutter,
        paddingLeft: Spacing.medium,
    },
    text: { flex: 1 },
    line: { flexDirection: 'row', alignItems: 'center', gap: Spacing.tight },
    shrinking: { flexShrink: 1 },
});
