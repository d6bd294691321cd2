import type { ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Durations } from '@/Theme';

/** The drag goes to whichever axis passes this many points first; the vertical one is the scroll view's. */
const AXIS_LOCK_DISTANCE = 12;
const STEP_DISTANCE = 60;
/** How far ahead a release is projected at its velocity, so that a short flick steps too. */
const PROJECTION_SECONDS = 0.1;
const DRAG_DAMPING = 0.35;
const TIMING = { duration: Durations.transition };

interface MonthSwipeAreaProps {
    onStep: (monthCount: number) => void;
    children: ReactNode;
}

export default function MonthSwipeArea({ onStep, children }: MonthSwipeAreaProps) {
    const offset = useSharedValue(0);
    const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
    const pan = Gesture.Pan()
        .withTestId('month-swipe')
        .activeOffsetX([-AXIS_LOCK_DISTANCE, AXIS_LOCK_DISTANCE])
        .failOffsetY([-AXIS_LOCK_DISTANCE, AXIS_LOCK_DISTANCE])
        .onUpdate(({ translationX }) => offset.set(translationX * DRAG_DAMPING))
        .onEnd(({ translationX, velocityX }, isCompleted) => {
            const distance = translationX + velocityX * PROJECTION_SECONDS;
            if (isCompleted && Math.abs(distance) >= STEP_DISTANCE) {
                scheduleOnRN(onStep, distance < 0 ? 1 : -1);
                // The new month slides in from the opposite side.
                offset.set(-offset.get());
            }
            offset.set(withTiming(0, TIMING));
        });

    return (
        <GestureDetector gesture={pan} touchAction="pan-y">
            <Animated.View style={animatedStyle}>{children}</Animated.View>
        </GestureDetector>
    );
}
