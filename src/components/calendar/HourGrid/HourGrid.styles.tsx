import { StyleSheet } from 'react-native';
import { Colors, Sizes, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    container: {
        gap: Spacing.tight,
        paddingTop: Spacing.small,
        borderTopWidth: StyleSheet.hairlineWidth,
        borderTopColor: Colors.divider,
    },
    header: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: Spacing.gutter },
    grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: Spacing.gutter, marginHorizontal: -Spacing.gutter },
    note: { minHeight: Sizes.denseTouchTarget, maxWidth: '100%', justifyContent: 'center' },
});
