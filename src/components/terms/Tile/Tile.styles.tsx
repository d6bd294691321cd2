import { StyleSheet } from 'react-native';
import { FontFamilies, FontSizes } from '@/Theme';

export const styles = StyleSheet.create({
    tile: { alignItems: 'center', justifyContent: 'center', borderWidth: 1 },
    hanja: { fontFamily: FontFamilies.hanja, includeFontPadding: false },
    hangul: { fontFamily: FontFamilies.bold, includeFontPadding: false },
    caption: {
        marginBottom: 2,
        fontFamily: FontFamilies.regular,
        fontSize: FontSizes.micro,
        lineHeight: 12,
        includeFontPadding: false,
    },
});
