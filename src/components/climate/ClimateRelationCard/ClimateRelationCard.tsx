import { useTranslation } from 'react-i18next';
import TermChip from '@/components/terms/TermChip/TermChip';
import TermHeading from '@/components/terms/TermHeading/TermHeading';
import AppText from '@/components/ui/AppText/AppText';
import Card from '@/components/ui/Card/Card';
import ChipGroup from '@/components/ui/ChipGroup/ChipGroup';
import { UNKNOWN_VALUE } from '@/Constants';
import { formatCharacter } from '@/content/characters';
import type { Climate, Stem } from '@/engine';
import { useSetting } from '@/hooks/useSettings';
import type { ClimateFactor } from '../climateFactors';
import ClimatePlane from '../ClimatePlane/ClimatePlane';

interface ClimateRelationCardProps {
    climate: Climate;
    factors: ClimateFactor[];
    dayStem: Stem;
}

export default function ClimateRelationCard({ climate, factors, dayStem }: ClimateRelationCardProps) {
    const { t } = useTranslation('analysis');
    const script = useSetting('script');
    const formatStem = (stem: Stem | null) => (stem === null ? UNKNOWN_VALUE : formatCharacter('stem', stem, script));

    const describeEffects = (name: 'mainQi' | 'hour') => {
        const warmth = climate.warmth[name];
        const wetness = climate.wetness[name];
        if (!warmth || !wetness) {
            return t('climate.relation.noHour');
        }
        const subject = t(`climate.relation.subjects.${name}`);
        const wetnessEffect = t(`climate.relation.lastEffects.${wetness.effect}`);
        const warmthEffect = t(`climate.relation.firstEffects.${warmth.effect}`);
        return warmth.effect === wetness.effect
            ? t('climate.relation.sameEffect', { subject, effect: wetnessEffect })
            : t('climate.relation.differentEffects', { subject, warmthEffect, wetnessEffect });
    };

    return (
        <Card title={<TermHeading concept={{ key: 'basics.climateRelation' }} />}>
            <ClimatePlane climate={climate} factors={factors} />
            <AppText variant="reading">{`${describeEffects('mainQi')} ${describeEffects('hour')}`}</AppText>
            <AppText variant="caption" tone="secondary">
                {t('climate.unscored.title')}
            </AppText>
            <ChipGroup>
                <TermChip
                    concept={{ key: 'basics.mainQi' }}
                    label={t('climate.unscored.hourMainQi', { stem: formatStem(climate.hourMainQi) })}
                />
                <TermChip
                    concept={{ key: 'basics.dayStem' }}
                    label={t('climate.unscored.dayStem', { stem: formatStem(dayStem) })}
                />
            </ChipGroup>
        </Card>
    );
}
