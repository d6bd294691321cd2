import ChartTabScreen from '@/components/chartTabs/ChartTabScreen/ChartTabScreen';
import ScrollBody from '@/components/ui/ScrollBody/ScrollBody';
import { useCurrentChart } from '@/hooks/useCurrentChart';
import PillarBoard from '../PillarBoard/PillarBoard';
import StarList from '../StarList/StarList';

export default function ChartScreen() {
    const { profile, chart } = useCurrentChart();

    return (
        <ChartTabScreen>
            <ScrollBody>
                <PillarBoard analysis={chart} birth={profile} />
                <StarList analysis={chart} />
            </ScrollBody>
        </ChartTabScreen>
    );
}
