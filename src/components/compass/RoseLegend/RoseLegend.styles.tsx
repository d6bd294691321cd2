import { StyleSheet } from 'react-native';
import { Sizes, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: Spacing.gutter, marginTop: -Spacing.small },
    entry: { minHeight: Sizes.denseTouchTarget, flexDirection: 'row', alignItems: 'center', gap: Spacing.tight },
});
