import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    controls: { justifyContent: 'space-between' },
});
