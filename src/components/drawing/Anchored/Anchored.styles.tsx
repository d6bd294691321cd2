import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    box: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
