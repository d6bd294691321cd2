import { StyleSheet } from 'react-native';
import { Colors, Radii, Sizes, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    toggle: {
        flex: 1,
        minHeight: Sizes.touchTarget,
        alignItems: 'center',
        paddingVertical: Spacing.tight,
        borderRadius: Radii.card,
        borderWidth: 1,
        borderColor: Colors.card,
    },
    visible: { backgroundColor: Colors.card },
    title: { flexDirection: 'row', alignItems: 'center', gap: Spacing.tight },
    sample: { height: 14, justifyContent: 'center' },
});
