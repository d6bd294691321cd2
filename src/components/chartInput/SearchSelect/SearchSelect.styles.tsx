import { StyleSheet } from 'react-native';
import { Colors, Radii, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    control: {
        paddingHorizontal: 12,
        borderRadius: Radii.input,
        borderWidth: 1,
        borderColor: 'transparent',
        backgroundColor: Colors.bar,
    },
    invalid: { borderColor: Colors.error },
    search: { paddingHorizontal: Spacing.medium, paddingBottom: Spacing.small },
});
