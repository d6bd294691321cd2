import { StyleSheet } from 'react-native';
import { Colors, Radii, Sizes } from '@/Theme';
import { NODE_WIDTH } from '../RelationLines/relationLayout';

export const styles = StyleSheet.create({
    line: { position: 'absolute', height: Sizes.denseTouchTarget, justifyContent: 'center' },
    stroke: { position: 'absolute', height: 1.5 },
    node: { position: 'absolute', width: NODE_WIDTH, alignItems: 'center', backgroundColor: Colors.card },
    label: {
        position: 'absolute',
        height: 20,
        justifyContent: 'center',
        borderRadius: Radii.button,
        backgroundColor: Colors.bar,
    },
});
