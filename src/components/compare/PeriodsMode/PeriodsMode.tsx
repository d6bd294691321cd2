import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import StudyNotice from '@/components/terms/StudyNotice/StudyNotice';
import BelowFold from '@/components/ui/BelowFold/BelowFold';
import Card from '@/components/ui/Card/Card';
import ScrollBody from '@/components/ui/ScrollBody/ScrollBody';
import { type ComputedChart, findLuckAt, type MajorLuck } from '@/engine';
import { useCurrentChart } from '@/hooks/useCurrentChart';
import { useNow } from '@/hooks/useNow';
import { styles } from '../ColumnHeader/ColumnHeader.styles';
import CompactChart from '../CompactChart/CompactChart';
import PeriodInteractionCards from '../PeriodInteractionCards/PeriodInteractionCards';
import PeriodSelect from '../PeriodSelect/PeriodSelect';
import PeriodTable from '../PeriodTable/PeriodTable';

interface PeriodsModeProps {
    /** Two indexes into the chart's major luck periods; `undefined` until the user chooses. */
    periodIndexes: number[] | undefined;
    onSelectPeriods: (periodIndexes: number[]) => void;
}

/** The current period and its successor, or its predecessor when it is the last. */
function getDefaultIndexes({ daewoon }: ComputedChart, currentPeriod: MajorLuck | null): number[] {
    const index = Math.min(currentPeriod?.index ?? 0, daewoon.length - 2);
    return [index, index + 1];
}

function PeriodsMode({ periodIndexes, onSelectPeriods }: PeriodsModeProps) {
    const { t } = useTranslation('compare');
    const { profile, chart } = useCurrentChart();
    const currentPeriod = findLuckAt(chart, useNow()).major;
    const periods = (periodIndexes ?? getDefaultIndexes(chart, currentPeriod)).map((index) => chart.daewoon[index]);
    const [first, second] = periods;

    return (
        <>
            <View style={styles.bar}>
                <PeriodSelect
                    label={t('firstPeriod')}
                    selectedPeriod={first}
                    currentPeriod={currentPeriod}
                    onSelect={(index) => onSelectPeriods([index, second.index])}
                />
                <PeriodSelect
                    label={t('secondPeriod')}
                    selectedPeriod={second}
                    currentPeriod={currentPeriod}
                    onSelect={(index) => onSelectPeriods([first.index, index])}
                />
            </View>
            <ScrollBody>
                <PeriodTable periods={periods} currentPeriod={currentPeriod} />
                <Card title={t('natalChart')}>
                    <CompactChart profile={profile} chart={chart} />
                </Card>
                <BelowFold>
                    <PeriodInteractionCards periods={periods} />
                    <StudyNotice />
                </BelowFold>
            </ScrollBody>
        </>
    );
}

export default memo(PeriodsMode);
