import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    dial: { flex: 1, alignItems: 'center' },
    ends: { width: 124, flexDirection: 'row', justifyContent: 'space-between' },
    reading: { textAlign: 'center' },
});
