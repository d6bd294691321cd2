import { StyleSheet } from 'react-native';
import { Colors, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        paddingTop: Spacing.gutter,
        borderTopWidth: StyleSheet.hairlineWidth,
        borderTopColor: Colors.divider,
    },
    // The padding centres the heading on the first row of chips.
    heading: { paddingVertical: 8 },
    chips: { flex: 1, alignContent: 'center', rowGap: Spacing.small },
});
