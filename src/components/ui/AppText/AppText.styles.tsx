import { StyleSheet } from 'react-native';
import { Colors, FontFamilies, FontSizes } from '@/Theme';

export const styles = StyleSheet.create({
    title: { fontFamily: FontFamilies.bold, fontSize: FontSizes.title, lineHeight: 26 },
    subtitle: { fontFamily: FontFamilies.bold, fontSize: FontSizes.subtitle, lineHeight: 21 },
    reading: { fontFamily: FontFamilies.regular, fontSize: FontSizes.reading, lineHeight: 23 },
    body: { fontFamily: FontFamilies.regular, fontSize: FontSizes.body, lineHeight: 18 },
    caption: { fontFamily: FontFamilies.regular, fontSize: FontSizes.caption, lineHeight: 15 },
    micro: { fontFamily: FontFamilies.regular, fontSize: FontSizes.micro, lineHeight: 12 },
    primary: { color: Colors.text },
    secondary: { color: Colors.textSecondary },
    accent: { color: Colors.accent },
    error: { color: Colors.error },
    bold: { fontFamily: FontFamilies.bold },
    // With a fixed line height, a rounding error in the frame makes iOS shrink the text to its minimum size.
    fitted: { lineHeight: undefined },
    hanja: { fontFamily: FontFamilies.hanja },
});
