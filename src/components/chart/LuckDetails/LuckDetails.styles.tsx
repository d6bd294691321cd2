import { StyleSheet } from 'react-native';
import { Colors, Radii, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    panel: {
        margin: Spacing.small,
        paddingHorizontal: Spacing.medium - Spacing.small,
        paddingTop: Spacing.gutter,
        paddingBottom: Spacing.tight,
        borderRadius: Radii.tile,
        backgroundColor: Colors.bar,
    },
    headings: { flexDirection: 'row', alignItems: 'center' },
    termColumn: { flex: 1 },
});
