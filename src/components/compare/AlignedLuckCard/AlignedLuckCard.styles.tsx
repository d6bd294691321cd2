import { StyleSheet } from 'react-native';
import { Colors, Radii, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    timeline: { flexDirection: 'row', gap: Spacing.tight },
    periods: { flex: 1 },
    span: {
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: Spacing.small,
        borderRadius: Radii.input,
    },
    currentSpan: { backgroundColor: Colors.text },
    currentText: { color: Colors.screen },
});
