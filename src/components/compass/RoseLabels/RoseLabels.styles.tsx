import { StyleSheet } from 'react-native';
import { Colors, FontFamilies, Radii } from '@/Theme';

export const styles = StyleSheet.create({
    mountain: {
        width: '100%',
        height: '100%',
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: Radii.button,
    },
    hanja: { fontFamily: FontFamilies.hanja, includeFontPadding: false },
    hangul: { fontFamily: FontFamilies.bold, includeFontPadding: false },
    cardinalPoint: { fontFamily: FontFamilies.bold, includeFontPadding: false, color: Colors.text },
});
