import { StyleSheet } from 'react-native';
import { Colors, Sizes, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    headerRow: { paddingBottom: Spacing.small },
    bodyRow: { minHeight: Sizes.touchTarget, borderTopWidth: 1, borderTopColor: Colors.divider },
    title: { flex: 1 },
    figure: { width: '19%', textAlign: 'right' },
    accessory: { width: Sizes.smallIcon + Spacing.gutter, alignItems: 'flex-end' },
});
