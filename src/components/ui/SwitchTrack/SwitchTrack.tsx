import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Durations } from '@/Theme';
import { styles } from './SwitchTrack.styles';

const TRAVEL_TO_THUMB_RATIO = 0.8;
const TIMING = { duration: Durations.transition };

interface SwitchTrackProps {
    value: boolean;
    thumbSize?: number;
}

/** The drawing of a switch. The enclosing control carries the role and handles presses. */
export default function SwitchTrack({ value, thumbSize = 22 }: SwitchTrackProps) {
    const travel = Math.round(thumbSize * TRAVEL_TO_THUMB_RATIO);
    const thumbStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: withTiming(value ? travel : 0, TIMING) }],
    }));

    return (
        <View style={[styles.track, value && styles.activeTrack]}>
            <Animated.View
                style={[styles.thumb, { width: thumbSize, height: thumbSize, marginRight: travel }, thumbStyle]}
            />
        </View>
    );
}
