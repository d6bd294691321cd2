import { StyleSheet } from 'react-native';
import { Colors, Radii, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    actions: { width: 156, flexDirection: 'row', gap: Spacing.small, paddingLeft: Spacing.small },
    action: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: Radii.card },
    edit: { backgroundColor: Colors.divider },
    delete: { backgroundColor: Colors.error },
});
