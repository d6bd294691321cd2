import { StyleSheet } from 'react-native';
import { Radii, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    identity: { alignItems: 'center', gap: Spacing.tight, paddingBottom: Spacing.gutter },
    icon: { width: 96, height: 96, borderRadius: Radii.button },
    tagline: { textAlign: 'center' },
});
