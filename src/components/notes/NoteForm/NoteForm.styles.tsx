import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    text: { minHeight: 180, maxHeight: 280 },
});
