import { StyleSheet } from 'react-native';
import { Colors, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    container: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: Spacing.gutter,
        padding: Spacing.large,
    },
    iconCircle: {
        width: 72,
        height: 72,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: 36,
        backgroundColor: Colors.card,
    },
    text: { maxWidth: 320, textAlign: 'center' },
    message: { marginBottom: Spacing.gutter },
});
