import { useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { cancelAnimation, type SharedValue, withDecay } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

// Both are within the platforms' scroll thresholds: a sideways drag turns the view and a vertical one scrolls the page.
const ACTIVATION_OFFSET_X = 6;
const FAILURE_OFFSET_Y = 8;
/** Limits the turn near the centre, where a small movement is a large angle. */
const MIN_RADIUS = 40;
const DECELERATION = 0.99;

/** The clockwise angle, in degrees, of the movement (`deltaX`, `deltaY`) at (`x`, `y`) from the centre. */
function toAngle(x: number, y: number, deltaX: number, deltaY: number): number {
    'worklet';
    const radians = (x * deltaY - y * deltaX) / Math.max(x * x + y * y, MIN_RADIUS * MIN_RADIUS);
    return (radians * 180) / Math.PI;
}

/** Drives `rotation`, in degrees clockwise. Attach `gesture` to a square of side `size` that does not rotate. */
export function useDragRotation(rotation: SharedValue<number>, size: number, onDragStart: () => void): PanGesture {
    return useMemo(
        () =>
            Gesture.Pan()
                .maxPointers(1)
                .activeOffsetX([-ACTIVATION_OFFSET_X, ACTIVATION_OFFSET_X])
                .failOffsetY([-FAILURE_OFFSET_Y, FAILURE_OFFSET_Y])
                .onStart(() => {
                    cancelAnimation(rotation);
                    scheduleOnRN(onDragStart);
                })
                .onChange(({ x, y, changeX, changeY }) => {
                    rotation.set(rotation.get() + toAngle(x - size / 2, y - size / 2, changeX, changeY));
                })
                .onEnd(({ x, y, velocityX, velocityY }) => {
                    const velocity = toAngle(x - size / 2, y - size / 2, velocityX, velocityY);
                    rotation.set(withDecay({ velocity, deceleration: DECELERATION }));
                }),
        [rotation, size, onDragStart],
    );
}
