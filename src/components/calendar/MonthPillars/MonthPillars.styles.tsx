import { StyleSheet } from 'react-native';
import { Colors, Radii, Sizes, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    panel: {
        paddingHorizontal: Spacing.gutter,
        paddingTop: Spacing.tight,
        borderRadius: Radii.tile,
        backgroundColor: Colors.bar,
    },
    row: { flexDirection: 'row', alignItems: 'center' },
    label: { minWidth: '22%', alignItems: 'flex-start' },
    jeol: { minHeight: Sizes.denseTouchTarget, justifyContent: 'center' },
});
