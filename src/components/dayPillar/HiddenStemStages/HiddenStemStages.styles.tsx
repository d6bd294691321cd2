import { StyleSheet } from 'react-native';
import { Spacing } from '@/Theme';

export const styles = StyleSheet.create({
    columns: { flexDirection: 'row' },
    column: { flex: 1, alignItems: 'center' },
    role: { marginBottom: Spacing.tight },
    term: { alignSelf: 'stretch' },
});
