import { StyleSheet } from 'react-native';

export const POINTER_SIZE = 14;

export const styles = StyleSheet.create({
    frame: { alignSelf: 'center' },
    // The corners of the rotated square would otherwise cover the controls around it.
    clip: { overflow: 'hidden' },
    pointer: { position: 'absolute', top: -POINTER_SIZE, alignSelf: 'center' },
});
