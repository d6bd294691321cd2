import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    text: { textAlign: 'center' },
    condensed: { letterSpacing: -0.2 },
});
