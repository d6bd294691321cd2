import { StyleSheet } from 'react-native';
import { Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    candidates: { flexDirection: 'row', gap: Spacing.small },
});
