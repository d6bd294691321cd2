import { StyleSheet } from 'react-native';
import { Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    card: { gap: 0, paddingVertical: Spacing.small },
});
