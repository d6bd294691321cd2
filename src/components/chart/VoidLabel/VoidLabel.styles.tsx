import { StyleSheet } from 'react-native';
import { Colors, Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    label: { minHeight: 28, flexDirection: 'row', alignItems: 'center', gap: Spacing.tight },
    legend: { width: 13, height: 13, borderWidth: 1, borderStyle: 'dashed', borderRadius: 4, borderColor: Colors.text },
});
