import { StyleSheet } from 'react-native';
import { Sizes, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    card: { gap: 0, paddingVertical: Spacing.tight },
    nestedCard: { paddingHorizontal: 0, paddingVertical: 0 },
    trigger: { minHeight: Sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: Spacing.gutter },
    title: { flex: 1 },
    viewport: { overflow: 'hidden' },
    // Absolute, so that its measured height is independent of the animated viewport.
    content: { position: 'absolute', left: 0, right: 0, gap: Spacing.gutter, paddingBottom: Spacing.gutter },
});
