import { StyleSheet } from 'react-native';
import { Colors, Radii, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    error: { paddingHorizontal: Spacing.tight },
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingHorizontal: Spacing.tight,
        borderRadius: Radii.button,
        borderWidth: 1,
        borderColor: Colors.divider,
        backgroundColor: Colors.bar,
    },
    input: { maxHeight: 130, paddingTop: 12, paddingBottom: 12 },
});
