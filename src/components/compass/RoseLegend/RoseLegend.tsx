import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import TermButton from '@/components/terms/TermButton/TermButton';
import AppText from '@/components/ui/AppText/AppText';
import type { CompassStar } from '@/content/compassStars';
import { getTermTitle } from '@/content/glossary';
import { useLanguage } from '@/hooks/useLanguage';
import type { GlossaryKey } from '@/types/glossary';
import { BADGE_SIZE } from '../roseLayout';
import StarBadge from '../StarBadge/StarBadge';
import { styles } from './RoseLegend.styles';

interface RoseLegendProps {
    stars: CompassStar[];
}

/** Names each badge. A star that both the chart and the period have is named once, after both of its badges. */
export default function RoseLegend({ stars }: RoseLegendProps) {
    const { t } = useTranslation('compass');
    const language = useLanguage();
    const keys = [...new Set(stars.map(({ concept }) => concept.key))];

    function renderEntry(key: GlossaryKey) {
        const matchingStars = stars.filter(({ concept }) => concept.key === key);
        return (
            <TermButton key={key} concept={matchingStars[0].concept} style={styles.entry}>
                {matchingStars.map((star) => (
                    <StarBadge key={star.symbol} star={star} size={BADGE_SIZE} />
                ))}
                <AppText variant="caption" isDense>
                    {getTermTitle(key, language)}
                </AppText>
            </TermButton>
        );
    }

    return (
        <View role="group" aria-label={t('legend')} style={styles.legend}>
            {keys.map(renderEntry)}
        </View>
    );
}
