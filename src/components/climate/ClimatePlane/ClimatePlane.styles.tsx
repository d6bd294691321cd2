import { StyleSheet } from 'react-native';
import { Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    plane: { gap: Spacing.tight },
    corners: { flexDirection: 'row', justifyContent: 'space-between' },
});
