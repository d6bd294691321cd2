import { StyleSheet } from 'react-native';
import { Colors, Radii } from '@/Theme';

export const styles = StyleSheet.create({
    radar: { width: 270, height: 258, alignSelf: 'center' },
    label: {
        width: 50,
        height: 50,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: Radii.card,
        borderWidth: 1,
        borderColor: 'transparent',
    },
    selectedLabel: { borderColor: Colors.accent },
});
