import { StyleSheet } from 'react-native';
import { Colors, Radii } from '@/Theme';
import { PLOT_HEIGHT } from '../graphLayout';

export const styles = StyleSheet.create({
    column: {
        alignItems: 'center',
        paddingTop: PLOT_HEIGHT + 3,
        paddingBottom: 2,
        borderRadius: Radii.input,
        borderWidth: 1,
        borderColor: 'transparent',
    },
    tick: { paddingHorizontal: 2, borderRadius: Radii.input },
    currentTick: { backgroundColor: Colors.text },
    currentText: { color: Colors.screen },
    selected: { borderColor: Colors.accent },
});
