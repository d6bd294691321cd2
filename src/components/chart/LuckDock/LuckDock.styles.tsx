import { StyleSheet } from 'react-native';
import { Colors, Spacing } from '@/Theme';

const FOOTER_HEIGHT = 34;

export const styles = StyleSheet.create({
    dock: {
        gap: 2,
        paddingTop: Spacing.small,
        paddingHorizontal: Spacing.medium,
        borderTopWidth: StyleSheet.hairlineWidth,
        borderTopColor: Colors.divider,
    },
    row: { flexDirection: 'row', alignItems: 'center' },
    footer: { minHeight: FOOTER_HEIGHT, flexWrap: 'wrap', alignContent: 'center', justifyContent: 'space-between' },
    link: { minHeight: FOOTER_HEIGHT },
});
