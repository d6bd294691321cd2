import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

/** Covers its parent and discards every touch. */
export default function TouchBlocker() {
    return (
        // On Android, Gesture Handler passes touches through a transparent view that has no gesture.
        <GestureDetector gesture={Gesture.Tap()}>
            <View collapsable={false} style={StyleSheet.absoluteFill} />
        </GestureDetector>
    );
}
