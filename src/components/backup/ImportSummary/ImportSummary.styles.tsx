import { StyleSheet } from 'react-native';
import { Colors, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    summary: { gap: Spacing.gutter, paddingTop: Spacing.small },
    totals: { flexDirection: 'row', gap: Spacing.small },
    total: { flex: 1, alignItems: 'center', gap: 0, paddingHorizontal: 0, backgroundColor: Colors.bar },
});
