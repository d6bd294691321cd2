import { StyleSheet } from 'react-native';
import { Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    control: { minHeight: 30, flexDirection: 'row', alignItems: 'center', gap: Spacing.small },
});
