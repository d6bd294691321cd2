import { useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { Durations } from '@/Theme';
import SearchField, { type SearchFieldProps } from '../SearchField/SearchField';
import { styles } from '../TopBar/TopBar.styles';

const SLIDE_DISTANCE = 25;

interface HeaderSearchProps extends SearchFieldProps {
    onClose: () => void;
}

/** The search field that slides in over a `TopBar`'s title. */
export default function HeaderSearch({ onClose, ...fieldProps }: HeaderSearchProps) {
    useHardwareBack(onClose);
    // An `entering` animation can mount the view hidden, and a hidden field does not take the focus.
    const progress = useSharedValue(0);
    const slideStyle = useAnimatedStyle(() => ({
        opacity: progress.get(),
        transform: [{ translateX: SLIDE_DISTANCE * (1 - progress.get()) }],
    }));
    useEffect(() => progress.set(withTiming(1, { duration: Durations.transition })), [progress]);

    return (
        <Animated.View style={[styles.center, slideStyle]}>
            <SearchField autoFocus {...fieldProps} />
        </Animated.View>
    );
}
