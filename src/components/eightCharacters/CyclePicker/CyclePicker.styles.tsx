import { StyleSheet } from 'react-native';
import { Colors, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    divider: { height: StyleSheet.hairlineWidth, marginVertical: Spacing.small, backgroundColor: Colors.divider },
});
