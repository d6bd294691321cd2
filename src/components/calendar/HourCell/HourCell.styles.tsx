import { StyleSheet } from 'react-native';
import { Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    cell: { width: '25%', alignItems: 'center' },
    now: { paddingHorizontal: 3 },
    tenGod: { flexGrow: 1, alignSelf: 'stretch', paddingHorizontal: Spacing.tight },
    lifeStage: { alignSelf: 'stretch', justifyContent: 'flex-start' },
});
