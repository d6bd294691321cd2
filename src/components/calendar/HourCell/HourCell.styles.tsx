import { StyleSheet } from 'react-native';
import { Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    cell: { width: '25%' },
    summary: { alignItems: 'center' },
    tenGod: { flexGrow: 1, paddingHorizontal: Spacing.tight },
    lifeStage: { justifyContent: 'flex-start' },
});
