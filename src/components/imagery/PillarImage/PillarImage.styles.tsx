import { StyleSheet } from 'react-native';
import { Colors, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    image: { gap: Spacing.small, paddingTop: Spacing.gutter, borderTopWidth: 1, borderTopColor: Colors.divider },
    header: { flexDirection: 'row', alignItems: 'center', gap: Spacing.tight },
    motifs: { flex: 1, marginHorizontal: Spacing.small },
});
