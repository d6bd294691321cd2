import { StyleSheet } from 'react-native';
import { Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    option: { paddingHorizontal: Spacing.medium, paddingVertical: Spacing.small },
    empty: { padding: Spacing.large, textAlign: 'center' },
});
