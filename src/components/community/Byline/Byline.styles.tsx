import { StyleSheet } from 'react-native';
import { Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    byline: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: Spacing.small },
    nickname: { maxWidth: '100%' },
});
