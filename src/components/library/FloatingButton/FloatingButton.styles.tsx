import { StyleSheet } from 'react-native';
import { Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    button: { position: 'absolute', right: Spacing.medium, bottom: Spacing.medium },
    clearance: { paddingBottom: 88 },
});
