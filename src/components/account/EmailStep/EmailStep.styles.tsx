import { StyleSheet } from 'react-native';
import { Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    policies: { gap: Spacing.tight, marginTop: 'auto', paddingBottom: Spacing.small },
});
