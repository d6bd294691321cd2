import { StyleSheet } from 'react-native';
import { Colors, FontFamilies } from '@/Theme';

export const styles = StyleSheet.create({
    hanja: { fontFamily: FontFamilies.hanja, includeFontPadding: false },
    hangul: { fontFamily: FontFamilies.bold, includeFontPadding: false },
    cardinalPoint: { fontFamily: FontFamilies.bold, includeFontPadding: false, color: Colors.text },
});
