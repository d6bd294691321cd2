import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Drawing from '@/components/drawing/Drawing/Drawing';
import { ORIGIN } from '@/components/drawing/geometry';
import Icon from '@/components/ui/Icon/Icon';
import type { CompassStar } from '@/content/compassStars';
import { useCardWidth } from '@/hooks/useCardWidth';
import { useDragRotation } from '@/hooks/useDragRotation';
import { useOpenConcept } from '@/hooks/useOpenConcept';
import { Colors } from '@/Theme';
import { findRoseConcept } from '../findRoseConcept';
import RoseFace from '../RoseFace/RoseFace';
import RoseHub from '../RoseHub/RoseHub';
import RoseItem, { RoseContext } from '../RoseItem/RoseItem';
import RoseLabels from '../RoseLabels/RoseLabels';
import { BADGE_SIZE, layOutRose, ROSE_RADII, ROSE_SIZE } from '../roseLayout';
import RoseMarks from '../RoseMarks/RoseMarks';
import StarBadge from '../StarBadge/StarBadge';
import { POINTER_SIZE, styles } from './Rose.styles';

const MAX_SIZE = 460;
const ROSE_TO_CARD_RATIO = 0.96;
/** A touch that moves further is a drag or a scroll. */
const MAX_TAP_MOVEMENT = 8;
const VIEW_BOX = `${-ROSE_SIZE / 2} ${-ROSE_SIZE / 2} ${ROSE_SIZE} ${ROSE_SIZE}`;

interface RoseProps {
    natalStars: CompassStar[];
    periodStars: CompassStar[];
    /** Degrees clockwise; 0 is north up. */
    rotation: SharedValue<number>;
    onDragStart: () => void;
}

export default function Rose({ natalStars, periodStars, rotation, onDragStart }: RoseProps) {
    const { t } = useTranslation('compass');
    const size = Math.min(Math.round(useCardWidth(0) * ROSE_TO_CARD_RATIO), MAX_SIZE);
    const scale = size / ROSE_SIZE;
    const layout = layOutRose(natalStars, periodStars);
    const openConcept = useOpenConcept();
    const drag = useDragRotation(rotation, size, onDragStart);
    const tap = Gesture.Tap()
        .withTestId('rose-tap')
        .maxDistance(MAX_TAP_MOVEMENT)
        .runOnJS(true)
        .onStart(({ x, y }) => {
            const tapPoint = { x: (x - size / 2) / scale, y: (y - size / 2) / scale };
            const concept = findRoseConcept(layout, tapPoint, rotation.get());
            if (concept) {
                openConcept(concept);
            }
        });
    const roseStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${rotation.get()}deg` }] }));
    const uprightStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${-rotation.get()}deg` }] }));
    const context = useMemo(() => ({ scale, uprightStyle }), [scale, uprightStyle]);

    return (
        <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
            <View testID="compass-rose" collapsable={false} style={styles.frame}>
                <View style={styles.clip}>
                    <Animated.View style={roseStyle}>
                        <Drawing label={t('roseLabel')} width={size} height={size} viewBox={VIEW_BOX}>
                            <RoseFace />
                            <RoseMarks layout={layout} />
                        </Drawing>
                        <RoseContext value={context}>
                            <RoseLabels scale={scale} />
                            {layout.badges.map(({ star, centre }, index) => (
                                <RoseItem key={index} centre={centre} size={BADGE_SIZE}>
                                    <StarBadge star={star} size={BADGE_SIZE * scale} />
                                </RoseItem>
                            ))}
                            <RoseItem centre={ORIGIN} size={2 * ROSE_RADII.hub}>
                                <RoseHub stars={layout.hubStars} scale={scale} />
                            </RoseItem>
                        </RoseContext>
                    </Animated.View>
                </View>
                <View style={styles.pointer}>
                    <Icon name="caret-down" size={POINTER_SIZE} color={Colors.accent} />
                </View>
            </View>
        </GestureDetector>
    );
}
