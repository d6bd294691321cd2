import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Drawing from '@/components/drawing/Drawing/Drawing';
import { ORIGIN } from '@/components/drawing/geometry';
import Icon from '@/components/ui/Icon/Icon';
import type { CompassStar } from '@/content/compassStars';
import { useCardWidth } from '@/hooks/useCardWidth';
import { useDragRotation } from '@/hooks/useDragRotation';
import { Colors } from '@/Theme';
import RoseFace from '../RoseFace/RoseFace';
import RoseHub from '../RoseHub/RoseHub';
import RoseItem, { RoseContext } from '../RoseItem/RoseItem';
import RoseLabels from '../RoseLabels/RoseLabels';
import { BADGE_SIZE, layOutRose, ROSE_RADII, ROSE_SIZE } from '../roseLayout';
import RoseMarks from '../RoseMarks/RoseMarks';
import StarBadge from '../StarBadge/StarBadge';
import { POINTER_SIZE, styles } from './Rose.styles';

const MAX_SIZE = 460;
const CARD_MARGIN = 2;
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
    const size = Math.min(useCardWidth(CARD_MARGIN), MAX_SIZE);
    const scale = size / ROSE_SIZE;
    const layout = layOutRose(natalStars, periodStars);
    const gesture = useDragRotation(rotation, size, onDragStart);
    const roseStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${rotation.get()}deg` }] }));
    const uprightStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${-rotation.get()}deg` }] }));
    const context = useMemo(() => ({ scale, uprightStyle }), [scale, uprightStyle]);

    return (
        <GestureDetector gesture={gesture} touchAction="pan-y">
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
                                <RoseItem key={index} centre={centre} size={BADGE_SIZE} isDecorative>
                                    <StarBadge star={star} size={BADGE_SIZE * scale} />
                                </RoseItem>
                            ))}
                            <RoseItem centre={ORIGIN} size={2 * ROSE_RADII.hub} isDecorative>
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
