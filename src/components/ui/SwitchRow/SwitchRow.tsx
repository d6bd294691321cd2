import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Durations } from '@/Theme';
import ListRow from '../ListRow/ListRow';
import { styles } from './SwitchRow.styles';

const THUMB_TRAVEL = styles.track.width - 2 * styles.track.padding - styles.thumb.width;
const TIMING = { duration: Durations.transition };

interface SwitchRowProps {
    title: string;
    description?: string;
    value: boolean;
    onChange: (value: boolean) => void;
}

/** The whole row is the switch, so it is one large touch target and one screen reader stop. */
export default function SwitchRow({ title, description, value, onChange }: SwitchRowProps) {
    const thumbStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, TIMING) }],
    }));

    return (
        <ListRow
            role="switch"
            aria-label={title}
            aria-checked={value}
            accessibilityHint={description}
            title={title}
            description={description}
            onPress={() => onChange(!value)}
            accessory={
                <View style={[styles.track, value && styles.activeTrack]}>
                    <Animated.View style={[styles.thumb, thumbStyle]} />
                </View>
            }
        />
    );
}
