import { StyleSheet } from 'react-native';
import { Colors, Radii, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    relation: { padding: Spacing.small, borderRadius: Radii.tile, backgroundColor: Colors.bar },
    title: { textAlign: 'center' },
    members: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'center',
        columnGap: Spacing.small,
    },
});
