import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    byline: { flex: 1 },
});
