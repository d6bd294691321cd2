import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    // Keeps the Android ripple inside rounded corners.
    clipped: { overflow: 'hidden' },
    pressed: { opacity: 0.65 },
    disabled: { opacity: 0.45 },
});
