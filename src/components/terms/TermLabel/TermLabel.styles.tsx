import { StyleSheet } from 'react-native';
import { Radii, Sizes } from '@/Theme';

export const styles = StyleSheet.create({
    cell: {
        minHeight: Sizes.denseTouchTarget,
        minWidth: Sizes.denseTouchTarget,
        justifyContent: 'center',
        borderRadius: Radii.input,
    },
    text: { textAlign: 'center' },
});
