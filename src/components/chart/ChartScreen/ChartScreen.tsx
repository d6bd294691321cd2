import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import ChartTabScreen from '@/components/chartTabs/ChartTabScreen/ChartTabScreen';
import StudyNotice from '@/components/terms/StudyNotice/StudyNotice';
import BelowFold from '@/components/ui/BelowFold/BelowFold';
import ScrollBody from '@/components/ui/ScrollBody/ScrollBody';
import { formatChartSubtitle } from '@/content/chartSubtitle';
import { useCurrentChart } from '@/hooks/useCurrentChart';
import { useSetting } from '@/hooks/useSettings';
import ChartLinks from '../ChartLinks/ChartLinks';
import ChartPillars from '../ChartPillars/ChartPillars';
import ConventionsCard from '../ConventionsCard/ConventionsCard';
import LuckCard from '../LuckCard/LuckCard';
import LuckDock from '../LuckDock/LuckDock';
import StarList from '../StarList/StarList';
import TimeCard from '../TimeCard/TimeCard';

export default function ChartScreen() {
    const { t } = useTranslation(['chart', 'common']);
    const { profile, chart } = useCurrentChart();
    // Deferred, so that the switch moves before the board is drawn again.
    const isLuckBesideChart = useDeferredValue(useSetting('isLuckBesideChart'));

    return (
        <ChartTabScreen subtitle={formatChartSubtitle(profile, t)}>
            <ScrollBody>
                <ChartPillars isLuckBesideChart={isLuckBesideChart} />
                {!isLuckBesideChart && <LuckCard />}
                <BelowFold>
                    <StarList analysis={chart} />
                    <TimeCard />
                    <ConventionsCard />
                    <ChartLinks />
                    <StudyNotice />
                </BelowFold>
            </ScrollBody>
            {isLuckBesideChart && <LuckDock />}
        </ChartTabScreen>
    );
}
