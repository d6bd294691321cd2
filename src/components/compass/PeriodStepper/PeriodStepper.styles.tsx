import { StyleSheet } from 'react-native';
import { Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    card: { gap: 0, padding: Spacing.tight },
    controls: { flexDirection: 'row', alignItems: 'center', gap: 2 },
    now: { marginLeft: 'auto' },
    range: { marginHorizontal: Spacing.gutter, marginBottom: Spacing.tight },
});
