import { StyleSheet } from 'react-native';
import { Colors, Radii, Spacing } from '@/Theme';
import { TERM_COLUMN_WIDTH } from '../LuckDetailRow/LuckDetailRow.styles';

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
    title: { flex: 1 },
    termColumn: { width: TERM_COLUMN_WIDTH },
});
