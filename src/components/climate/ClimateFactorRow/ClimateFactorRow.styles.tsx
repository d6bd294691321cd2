import { StyleSheet } from 'react-native';
import { Colors, Sizes, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    row: { gap: Spacing.gutter, paddingTop: Spacing.gutter, borderTopWidth: 1, borderTopColor: Colors.divider },
    header: { flexDirection: 'row', alignItems: 'center', gap: Spacing.gutter },
    unknown: { width: 28, textAlign: 'center' },
    title: { flex: 1, minHeight: Sizes.denseTouchTarget, justifyContent: 'center' },
    bars: { flexDirection: 'row', gap: Spacing.large },
});
