import { StyleSheet } from 'react-native';
import { Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    monthCard: { gap: Spacing.tight, padding: Spacing.tight, overflow: 'hidden' },
});
