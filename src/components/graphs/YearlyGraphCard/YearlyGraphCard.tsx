import { useTranslation } from 'react-i18next';
import type { LayoutChangeEvent } from 'react-native';
import TermHeading from '@/components/terms/TermHeading/TermHeading';
import AppText from '@/components/ui/AppText/AppText';
import Card from '@/components/ui/Card/Card';
import { listYearlyLuck, listYearsBeforeMajorLuck, type PillarPosition } from '@/engine';
import { useCurrentChart } from '@/hooks/useCurrentChart';
import { useLuckSelection } from '@/hooks/useLuckSelection';
import StrengthGraph from '../StrengthGraph/StrengthGraph';

interface YearlyGraphCardProps {
    currentYear: number;
    hiddenPositions: PillarPosition[];
    onLayout: (event: LayoutChangeEvent) => void;
    onYearSelected: () => void;
}

export default function YearlyGraphCard({
    currentYear,
    hiddenPositions,
    onLayout,
    onYearSelected,
}: YearlyGraphCardProps) {
    const { t } = useTranslation('graphs');
    const { chart } = useCurrentChart();
    const { major, year: selectedYear, selectYear } = useLuckSelection();
    const years = major ? listYearlyLuck(chart, major) : listYearsBeforeMajorLuck(chart);
    const firstYear = years[0].year;
    const lastYear = years[years.length - 1].year;
    const columns = years.map((luck) => ({
        pillar: luck,
        tick: String(luck.year),
        shortTick: `’${String(luck.year).slice(-2)}`,
        title: t('yearAndAge', { year: luck.year, age: luck.age }),
        isCurrent: luck.year === currentYear,
    }));

    function handleSelect(index: number) {
        selectYear(years[index].year);
        onYearSelected();
    }

    return (
        <Card
            testID="yearly-graph"
            onLayout={onLayout}
            title={<TermHeading concept={{ key: 'luck.yearly' }} label={t('yearlyTitle')} />}
            accessory={
                <AppText tone="secondary">{firstYear === lastYear ? firstYear : `${firstYear}–${lastYear}`}</AppText>
            }
        >
            <StrengthGraph
                title={t('yearlyTitle')}
                columns={columns}
                hiddenPositions={hiddenPositions}
                selectedIndex={selectedYear - firstYear}
                onSelect={handleSelect}
            />
        </Card>
    );
}
