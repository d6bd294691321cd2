import { StyleSheet } from 'react-native';
import { Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    field: { gap: Spacing.small },
});
