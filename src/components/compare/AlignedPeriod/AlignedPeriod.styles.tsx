import { StyleSheet } from 'react-native';
import { Colors, Radii } from '@/Theme';

export const styles = StyleSheet.create({
    period: {
        alignItems: 'center',
        justifyContent: 'center',
        gap: 2,
        marginVertical: 2,
        borderRadius: Radii.tile,
        borderWidth: 1,
        borderColor: 'transparent',
        backgroundColor: Colors.bar,
    },
    current: { borderColor: Colors.text },
});
