import ChartTabScreen from '@/components/chartTabs/ChartTabScreen/ChartTabScreen';
import ScrollBody from '@/components/ui/ScrollBody/ScrollBody';
import { useCurrentChart } from '@/hooks/useCurrentChart';
import AnalysisSections from '../AnalysisSections/AnalysisSections';

export default function AnalysisScreen() {
    const { profile, chart } = useCurrentChart();

    return (
        <ChartTabScreen>
            <ScrollBody>
                <AnalysisSections pillars={chart.pillars} birth={profile} />
            </ScrollBody>
        </ChartTabScreen>
    );
}
