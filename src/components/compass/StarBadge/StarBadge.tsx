import { memo } from 'react';
import { Text, View } from 'react-native';
import type { CompassStar } from '@/content/compassStars';
import { MOUNTAIN_DEGREES } from '@/engine';
import { Colors, CompassColors } from '@/Theme';
import { BADGE_SIZE, PERIOD_BADGE_CORNER_RADIUS } from '../roseLayout';
import { styles } from './StarBadge.styles';

const SYMBOL_TO_BADGE_RATIO = 0.62;
const CORNER_TO_BADGE_RATIOS = { natal: 0.5, period: PERIOD_BADGE_CORNER_RADIUS / BADGE_SIZE };

interface StarBadgeProps {
    star: CompassStar;
    size: number;
}

/** A numbered disc for a natal star. A lettered square for a period's, filled when the star covers an arc. */
function StarBadge({ star, size }: StarBadgeProps) {
    const color = CompassColors[star.origin];
    const isFilled = star.origin === 'natal' || star.markers[0].arcDegrees > MOUNTAIN_DEGREES;
    const badgeStyle = {
        width: size,
        height: size,
        borderRadius: size * CORNER_TO_BADGE_RATIOS[star.origin],
        borderColor: color,
        backgroundColor: isFilled ? color : Colors.screen,
    };
    const symbolStyle = { color: isFilled ? Colors.screen : color, fontSize: size * SYMBOL_TO_BADGE_RATIO };

    return (
        <View style={[styles.badge, badgeStyle]}>
            <Text allowFontScaling={false} style={[styles.symbol, symbolStyle]}>
                {star.symbol}
            </Text>
        </View>
    );
}

export default memo(StarBadge);
