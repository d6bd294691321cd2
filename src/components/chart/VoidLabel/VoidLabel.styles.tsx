import { StyleSheet } from 'react-native';
import { Colors, Radii, Sizes, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    label: { minHeight: Sizes.denseTouchTarget, flexDirection: 'row', alignItems: 'center', gap: Spacing.small },
    ring: {
        paddingHorizontal: Spacing.tight,
        borderWidth: 1,
        borderStyle: 'dashed',
        borderRadius: Radii.input,
        borderColor: Colors.textSecondary,
    },
});
