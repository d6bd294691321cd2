import { StyleSheet } from 'react-native';
import { Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    heading: { marginBottom: -Spacing.small, paddingHorizontal: Spacing.tight },
});
