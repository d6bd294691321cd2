import { StyleSheet } from 'react-native';
import { Radii, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    label: { justifyContent: 'center', paddingLeft: Spacing.small, borderRadius: Radii.input },
    text: { letterSpacing: -0.3 },
});
