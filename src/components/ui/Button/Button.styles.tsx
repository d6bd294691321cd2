import { StyleSheet } from 'react-native';
import { Colors, Radii, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    button: {
        minHeight: 48,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: Spacing.small,
        paddingHorizontal: Spacing.large,
        paddingVertical: Spacing.small,
        borderRadius: Radii.button,
    },
    primary: { backgroundColor: Colors.accent },
    secondary: { backgroundColor: Colors.divider },
    destructive: { backgroundColor: Colors.error },
    label: { flexShrink: 1, textAlign: 'center' },
});
