import { StyleSheet } from 'react-native';
import { Radii, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    scene: { alignSelf: 'center', overflow: 'hidden', borderRadius: Radii.card },
    inscription: {
        position: 'absolute',
        right: '4%',
        bottom: '2.5%',
        flexDirection: 'row-reverse',
        gap: Spacing.small,
    },
    column: { lineHeight: 15 },
});
