import { StyleSheet } from 'react-native';
import { Colors, Radii, Sizes, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    button: { minHeight: Sizes.denseTouchTarget, justifyContent: 'center' },
    pill: {
        paddingHorizontal: Spacing.gutter,
        paddingVertical: 1,
        borderRadius: Radii.button,
        backgroundColor: Colors.text,
    },
    label: { color: Colors.screen },
});
