import { StyleSheet } from 'react-native';
import { Colors, Radii, Sizes } from '@/Theme';

export const styles = StyleSheet.create({
    cell: {
        minHeight: Sizes.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 1,
        paddingVertical: 2,
        borderWidth: 1.5,
        borderRadius: Radii.tile,
        borderColor: 'transparent',
    },
    selected: { borderColor: Colors.accent },
    labels: { flexDirection: 'row', gap: 3, paddingHorizontal: 3, borderRadius: Radii.input },
    currentLabels: { backgroundColor: Colors.text },
    currentText: { color: Colors.screen },
    // Takes up the difference between one-line and two-line names, so that the tiles of a strip align.
    flexibleRow: { flexGrow: 1, alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: 6 },
});
