import { StyleSheet } from 'react-native';
import { Sizes } from '@/Theme';

export const styles = StyleSheet.create({
    pillar: { flexDirection: 'row' },
    character: { minWidth: Sizes.denseTouchTarget, minHeight: Sizes.denseTouchTarget, justifyContent: 'center' },
    // The glyphs meet in the middle, so they read as one word.
    stem: { alignItems: 'flex-end' },
    branch: { alignItems: 'flex-start' },
});
