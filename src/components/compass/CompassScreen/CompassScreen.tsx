import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ChartTabScreen from '@/components/chartTabs/ChartTabScreen/ChartTabScreen';
import AppText from '@/components/ui/AppText/AppText';
import BelowFold from '@/components/ui/BelowFold/BelowFold';
import ScrollBody from '@/components/ui/ScrollBody/ScrollBody';
import Segments from '@/components/ui/Segments/Segments';
import { listNatalStars, listPeriodStars, STAR_SETS, type StarSet } from '@/content/compassStars';
import { useCurrentChart } from '@/hooks/useCurrentChart';
import { usePeriodOverlay } from '@/hooks/usePeriodOverlay';
import DirectionList from '../DirectionList/DirectionList';
import PeriodPicker from '../PeriodPicker/PeriodPicker';
import RoseCard from '../RoseCard/RoseCard';

export default function CompassScreen() {
    const { t } = useTranslation('compass');
    const { chart } = useCurrentChart();
    const overlay = usePeriodOverlay();
    const { span } = overlay;
    const [starSet, setStarSet] = useState<StarSet>('spiritStars');
    const natalStars = useMemo(() => listNatalStars(chart, starSet), [chart, starSet]);
    const periodStars = useMemo(() => (span ? listPeriodStars(span, starSet) : []), [span, starSet]);

    return (
        <ChartTabScreen>
            <ScrollBody>
                <PeriodPicker overlay={overlay} />
                <RoseCard natalStars={natalStars} periodStars={periodStars} />
                <Segments
                    label={t('starSets.label')}
                    isLabelHidden
                    options={STAR_SETS.map((value) => ({ value, label: t(`starSets.${value}`) }))}
                    value={starSet}
                    onChange={setStarSet}
                />
                <BelowFold>
                    {span && (
                        <DirectionList
                            testID="period-directions"
                            title={t(`lists.${span.unit}`)}
                            location={t('outsideRing')}
                            stars={periodStars}
                        />
                    )}
                    <DirectionList
                        testID="natal-directions"
                        title={t('lists.natal')}
                        location={t('insideRing')}
                        stars={natalStars}
                    />
                    <AppText variant="caption" tone="secondary">
                        {t('note')}
                    </AppText>
                    <AppText variant="caption" tone="secondary">
                        {t('conventionNote')}
                    </AppText>
                </BelowFold>
            </ScrollBody>
        </ChartTabScreen>
    );
}
