import { StyleSheet } from 'react-native';
import { FontFamilies, FontSizes, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    code: { fontFamily: FontFamilies.bold, fontSize: FontSizes.title, letterSpacing: 4, textAlign: 'center' },
    alternatives: { justifyContent: 'center', paddingVertical: Spacing.small },
});
