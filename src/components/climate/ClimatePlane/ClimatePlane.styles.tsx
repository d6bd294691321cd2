import { StyleSheet } from 'react-native';
import { Colors, Radii, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    plane: { alignSelf: 'center', gap: Spacing.tight },
    captions: { flexDirection: 'row', justifyContent: 'space-between' },
    // The negative margin keeps a name as wide as its marker from wrapping.
    nameTag: {
        marginHorizontal: -Spacing.tight,
        paddingHorizontal: 1.5,
        borderRadius: Radii.input / 2,
        backgroundColor: Colors.screen,
    },
});
