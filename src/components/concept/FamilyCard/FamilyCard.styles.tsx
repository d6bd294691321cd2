import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    gender: { minWidth: '28%' },
});
