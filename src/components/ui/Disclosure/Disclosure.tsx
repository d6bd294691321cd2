import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Durations } from '@/Theme';
import AppText from '../AppText/AppText';
import Card from '../Card/Card';
import Icon from '../Icon/Icon';
import Touchable from '../Touchable/Touchable';
import { styles } from './Disclosure.styles';

const TIMING = { duration: Durations.transition };

interface DisclosureProps {
    title: string;
    /** Set inside another card, to drop this one's own padding. */
    isNested?: boolean;
    /** Mounted only while expanded or collapsing. */
    children: ReactNode;
}

/** An animated accordion card. */
export default function Disclosure({ title, isNested, children }: DisclosureProps) {
    const [isExpanded, setIsExpanded] = useState(false);
    const [contentHeight, setContentHeight] = useState(0);
    const viewportStyle = useAnimatedStyle(() => ({
        height: withTiming(isExpanded ? contentHeight : 0, TIMING, (isFinished) => {
            // Unmounts the content once it is out of sight.
            if (isFinished && !isExpanded) {
                scheduleOnRN(setContentHeight, 0);
            }
        }),
    }));
    const chevronStyle = useAnimatedStyle(() => ({
        transform: [{ rotate: withTiming(isExpanded ? '180deg' : '0deg', TIMING) }],
    }));

    return (
        <Card style={[styles.card, isNested && styles.nestedCard]}>
            <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.trigger}>
                <AppText variant={isNested ? 'body' : 'subtitle'} isBold style={styles.title}>
                    {title}
                </AppText>
                <Animated.View style={chevronStyle}>
                    <Icon name="chevron-down" />
                </Animated.View>
            </Touchable>
            <Animated.View style={[styles.viewport, viewportStyle]}>
                {(isExpanded || contentHeight > 0) && (
                    <View
                        onLayout={(event) => setContentHeight(event.nativeEvent.layout.height)}
                        style={styles.content}
                    >
                        {children}
                    </View>
                )}
            </Animated.View>
        </Card>
    );
}
