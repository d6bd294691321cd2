import { StyleSheet } from 'react-native';
import { Colors, FontFamilies, FontSizes, Sizes, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    input: {
        minHeight: Sizes.touchTarget,
        paddingHorizontal: Spacing.tight,
        borderBottomWidth: 2,
        borderBottomColor: Colors.accent,
        color: Colors.text,
        fontFamily: FontFamilies.regular,
        fontSize: FontSizes.subtitle,
    },
});
