import { StyleSheet } from 'react-native';
import { Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    links: { gap: 0, paddingVertical: Spacing.small },
});
