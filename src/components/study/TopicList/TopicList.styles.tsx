import { StyleSheet } from 'react-native';
import { Colors, Radii, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    featuredRow: {
        gap: Spacing.medium,
        paddingHorizontal: Spacing.medium,
        paddingVertical: Spacing.medium,
        borderRadius: Radii.card,
        backgroundColor: Colors.accentSurface,
    },
});
