import { StyleSheet } from 'react-native';
import { Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        columnGap: Spacing.gutter,
        paddingVertical: 8,
    },
    text: { maxWidth: '100%' },
});
