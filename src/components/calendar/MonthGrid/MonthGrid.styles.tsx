import { StyleSheet } from 'react-native';
import { Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    week: { flexDirection: 'row' },
    weekday: { flex: 1, paddingVertical: Spacing.tight, textAlign: 'center' },
});
