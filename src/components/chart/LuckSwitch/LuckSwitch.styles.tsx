import { StyleSheet } from 'react-native';
import { Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    control: { minHeight: 28, flexDirection: 'row', alignItems: 'center', gap: Spacing.small },
});
