import { StyleSheet } from 'react-native';
import { Sizes } from '@/Theme';

export const styles = StyleSheet.create({
    button: {
        width: Sizes.touchTarget,
        height: Sizes.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: Sizes.touchTarget / 2,
    },
});
