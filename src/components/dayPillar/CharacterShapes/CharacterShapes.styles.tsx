import { StyleSheet } from 'react-native';
import { Sizes } from '@/Theme';

export const styles = StyleSheet.create({
    glyph: { fontSize: 32, lineHeight: Sizes.touchTarget, minWidth: Sizes.touchTarget },
});
