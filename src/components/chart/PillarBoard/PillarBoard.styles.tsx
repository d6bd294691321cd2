import { StyleSheet } from 'react-native';
import { Colors, Radii, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    card: { gap: 0, paddingHorizontal: 3, paddingTop: Spacing.small, paddingBottom: Spacing.tight },
    toolbar: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        paddingHorizontal: Spacing.small,
    },
    columns: { flexDirection: 'row' },
    luckPanel: { position: 'absolute', top: 0, bottom: 0, borderRadius: Radii.tile, backgroundColor: Colors.bar },
    hourRelations: { paddingHorizontal: Spacing.small, paddingVertical: 2 },
});
