import ChartTabScreen from '@/components/chartTabs/ChartTabScreen/ChartTabScreen';
import { useCurrentChart } from '@/hooks/useCurrentChart';
import { useNow } from '@/hooks/useNow';
import PillarCalendar from '../PillarCalendar/PillarCalendar';

export default function LuckCalendarTab() {
    const { profile, chart } = useCurrentChart();
    const now = useNow();

    return (
        <ChartTabScreen>
            <PillarCalendar clock={profile} chart={chart} now={now} />
        </ChartTabScreen>
    );
}
