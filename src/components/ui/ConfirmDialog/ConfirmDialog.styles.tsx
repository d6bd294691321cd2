import { StyleSheet } from 'react-native';
import { Colors, Radii, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    dialog: {
        width: '100%',
        maxWidth: 400,
        maxHeight: '85%',
        alignSelf: 'center',
        gap: Spacing.large,
        padding: Spacing.large,
        borderRadius: Radii.card,
        backgroundColor: Colors.bar,
    },
    text: { gap: Spacing.gutter },
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.gutter },
    action: { flexGrow: 1 },
});
