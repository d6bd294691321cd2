import { StyleSheet } from 'react-native';
import { Colors, Radii, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        paddingLeft: Spacing.small,
        borderWidth: 1,
        borderColor: 'transparent',
        borderRadius: Radii.input,
    },
    header: { marginBottom: 2, borderRadius: 0, borderBottomColor: Colors.divider },
    currentRow: { borderColor: Colors.accent },
    cell: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignContent: 'center',
        columnGap: Spacing.small,
        paddingVertical: Spacing.tight,
    },
    matrixCell: { justifyContent: 'center' },
    currentColumn: { backgroundColor: Colors.accentSurface },
    text: { flexShrink: 1, paddingRight: Spacing.tight },
});
