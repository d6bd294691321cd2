import ChartTabScreen from '@/components/chartTabs/ChartTabScreen/ChartTabScreen';
import { useCurrentChart } from '@/hooks/useCurrentChart';
import DayPillarDetails from '../DayPillarDetails/DayPillarDetails';

export default function DayPillarTab() {
    const { chart } = useCurrentChart();

    return (
        <ChartTabScreen>
            <DayPillarDetails pillar={chart.pillars.day} chart={chart} />
        </ChartTabScreen>
    );
}
