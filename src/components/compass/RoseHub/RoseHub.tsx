import AppText from '@/components/ui/AppText/AppText';
import type { CompassStar } from '@/content/compassStars';
import { formatDirection } from '@/content/mountains';
import { useSetting } from '@/hooks/useSettings';
import { ElementColors, FontSizes } from '@/Theme';
import { BADGE_SIZE } from '../roseLayout';
import StarBadge from '../StarBadge/StarBadge';

const HUB_STEMS = '戊己';

interface RoseHubProps {
    stars: CompassStar[];
    scale: number;
}

export default function RoseHub({ stars, scale }: RoseHubProps) {
    const script = useSetting('script');
    const textStyle = {
        color: ElementColors.earth.text,
        fontSize: FontSizes.caption * scale,
        lineHeight: BADGE_SIZE * scale,
    };

    return (
        <>
            <AppText isBold allowFontScaling={false} style={textStyle}>
                {formatDirection(HUB_STEMS, script)}
            </AppText>
            {stars.map((star) => (
                <StarBadge key={star.symbol} star={star} size={BADGE_SIZE * scale} />
            ))}
        </>
    );
}
