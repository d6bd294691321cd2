import { StyleSheet } from 'react-native';
import { Colors, Radii, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    pill: {
        maxWidth: '100%',
        paddingHorizontal: Spacing.gutter,
        paddingVertical: Spacing.tight,
        borderRadius: Radii.button,
        backgroundColor: Colors.bar,
    },
});
