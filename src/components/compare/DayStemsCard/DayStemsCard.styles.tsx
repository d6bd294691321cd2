import { StyleSheet } from 'react-native';
import { Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    viewpoint: { alignItems: 'center', gap: Spacing.small },
    stems: { flexDirection: 'row', alignItems: 'center', gap: Spacing.small, marginBottom: Spacing.tight },
    label: { alignSelf: 'stretch', textAlign: 'center' },
});
