import { StyleSheet } from 'react-native';
import { Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    content: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: Spacing.small },
    cells: { flexDirection: 'row-reverse' },
});
