import { StyleSheet } from 'react-native';
import { Colors, FontFamilies, FontSizes, Radii, Sizes, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    box: {
        flexDirection: 'row',
        alignItems: 'center',
        borderRadius: Radii.input,
        borderWidth: 1,
        borderColor: 'transparent',
    },
    invalid: { borderColor: Colors.error },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: Sizes.touchTarget,
        paddingHorizontal: 12,
        paddingVertical: Spacing.gutter,
        color: Colors.text,
        fontFamily: FontFamilies.regular,
        fontSize: FontSizes.subtitle,
    },
    multiline: { textAlignVertical: 'top' },
});
