import { useTranslation } from 'react-i18next';
import TermHeading from '@/components/terms/TermHeading/TermHeading';
import Card from '@/components/ui/Card/Card';
import Chip from '@/components/ui/Chip/Chip';
import { type CurrentLuck, listYearsBeforeMajorLuck, type PillarPosition } from '@/engine';
import { useCurrentChart } from '@/hooks/useCurrentChart';
import { useLuckSelection } from '@/hooks/useLuckSelection';
import StrengthGraph from '../StrengthGraph/StrengthGraph';

interface MajorGraphCardProps {
    currentLuck: CurrentLuck;
    hiddenPositions: PillarPosition[];
}

export default function MajorGraphCard({ currentLuck, hiddenPositions }: MajorGraphCardProps) {
    const { t } = useTranslation('graphs');
    const { profile, chart } = useCurrentChart();
    const { major, selectYear } = useLuckSelection();
    const earlyYears = listYearsBeforeMajorLuck(chart);
    const columns = chart.daewoon.map((period) => ({
        pillar: period,
        tick: String(period.startAge),
        title: t('fromAge', { age: period.startAge }),
        isCurrent: period.index === currentLuck.major?.index,
    }));

    const handleSelect = (index: number) =>
        selectYear(columns[index].isCurrent ? currentLuck.yearly.year : chart.daewoon[index].startYear);

    return (
        <Card
            testID="major-graph"
            title={
                <TermHeading
                    concept={{ key: 'luck.major', subject: { type: 'majorLuck', birth: profile } }}
                    label={t('majorTitle')}
                />
            }
            accessory={
                earlyYears.length > 0 && (
                    <Chip
                        role="radio"
                        label={t('beforeAge', { age: chart.daewoon[0].startAge })}
                        isSelected={major === null}
                        onPress={() => selectYear(earlyYears[0].year)}
                    />
                )
            }
        >
            <StrengthGraph
                title={t('majorTitle')}
                columns={columns}
                hiddenPositions={hiddenPositions}
                selectedIndex={major?.index ?? null}
                onSelect={handleSelect}
            />
        </Card>
    );
}
