import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    withTenGod: { flex: 1, flexDirection: 'row', alignItems: 'center' },
    tenGod: { flexShrink: 1 },
});
