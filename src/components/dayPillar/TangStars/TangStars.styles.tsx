import { StyleSheet } from 'react-native';
import { Colors, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    container: {
        gap: Spacing.gutter,
        paddingBottom: Spacing.small,
        borderBottomWidth: StyleSheet.hairlineWidth,
        borderBottomColor: Colors.divider,
    },
    columns: { flexDirection: 'row' },
    column: { flex: 1, alignItems: 'center', gap: Spacing.tight },
    unknown: { marginTop: Spacing.medium },
});
