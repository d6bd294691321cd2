import { StyleSheet } from 'react-native';
import { Colors, Radii, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    panel: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: Spacing.medium,
        padding: Spacing.gutter,
        borderRadius: Radii.tile,
        backgroundColor: Colors.bar,
    },
    fields: { flex: 1 },
});
