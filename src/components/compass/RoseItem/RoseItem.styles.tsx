import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    item: { position: 'absolute', alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
