import { StyleSheet } from 'react-native';
import { Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    banner: { flexDirection: 'row', alignItems: 'center', paddingVertical: Spacing.gutter },
    message: { flex: 1 },
});
