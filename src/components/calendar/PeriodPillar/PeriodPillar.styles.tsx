import { StyleSheet } from 'react-native';
import { Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    withTenGod: { flex: 1, flexDirection: 'row', alignItems: 'center', columnGap: Spacing.tight },
    tenGod: { flexShrink: 1 },
});
