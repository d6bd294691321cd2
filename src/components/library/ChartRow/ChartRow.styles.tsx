import { StyleSheet } from 'react-native';
import { Colors, Radii, Sizes, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    container: { borderRadius: Radii.card },
    card: { flexDirection: 'row', overflow: 'hidden', borderRadius: Radii.card, backgroundColor: Colors.card },
    summary: { flex: 1 },
    menu: { width: Sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
    actions: { width: 156, flexDirection: 'row', gap: Spacing.small, paddingLeft: Spacing.small },
    action: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: Radii.card },
    edit: { backgroundColor: Colors.divider },
    delete: { backgroundColor: Colors.error },
});
