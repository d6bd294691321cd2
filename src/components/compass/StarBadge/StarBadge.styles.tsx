import { StyleSheet } from 'react-native';
import { FontFamilies } from '@/Theme';

export const styles = StyleSheet.create({
    badge: { alignItems: 'center', justifyContent: 'center', borderWidth: 1 },
    symbol: { fontFamily: FontFamilies.bold, includeFontPadding: false },
});
