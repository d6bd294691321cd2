import { StyleSheet } from 'react-native';
import { Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    grid: { flexDirection: 'row-reverse', flexWrap: 'wrap', rowGap: Spacing.gutter },
    cell: { width: '20%', alignItems: 'center', gap: 2 },
    tenGod: { flexGrow: 1, alignSelf: 'stretch', paddingHorizontal: Spacing.tight },
});
