import { StyleSheet } from 'react-native';
import { Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    row: { flexDirection: 'row', marginHorizontal: -Spacing.gutter },
    heading: { width: '25%', alignItems: 'flex-start', paddingLeft: Spacing.gutter },
    column: { width: '25%', paddingHorizontal: 2 },
    label: { textAlign: 'center' },
});
