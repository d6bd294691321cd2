import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import ChartTabScreen from '@/components/chartTabs/ChartTabScreen/ChartTabScreen';
import StudyNotice from '@/components/terms/StudyNotice/StudyNotice';
import Card from '@/components/ui/Card/Card';
import ListRow from '@/components/ui/ListRow/ListRow';
import ScrollBody from '@/components/ui/ScrollBody/ScrollBody';
import { formatChartSubtitle } from '@/content/chartSubtitle';
import { useCurrentChart } from '@/hooks/useCurrentChart';
import { useSetting } from '@/hooks/useSettings';
import ChartPillars from '../ChartPillars/ChartPillars';
import ConventionsCard from '../ConventionsCard/ConventionsCard';
import LuckCard from '../LuckCard/LuckCard';
import LuckDock from '../LuckDock/LuckDock';
import StarList from '../StarList/StarList';
import TimeCard from '../TimeCard/TimeCard';
import { styles } from './ChartScreen.styles';

export default function ChartScreen() {
    const { t } = useTranslation(['chart', 'common']);
    const router = useRouter();
    const { profile, chart } = useCurrentChart();
    const isLuckBesideChart = useSetting('isLuckBesideChart');

    return (
        <ChartTabScreen subtitle={formatChartSubtitle(profile, t)}>
            <ScrollBody>
                <ChartPillars />
                {!isLuckBesideChart && <LuckCard />}
                <StarList analysis={chart} />
                <TimeCard />
                <ConventionsCard />
                <Card style={styles.links}>
                    <ListRow
                        role="link"
                        icon="document-text-outline"
                        title={t('links.notes')}
                        onPress={() => router.push(`/notes/${profile.id}`)}
                    />
                    <ListRow
                        role="link"
                        icon="people-outline"
                        title={t('links.compare')}
                        description={t('links.compareDescription')}
                        onPress={() => router.push(`/compare/${profile.id}`)}
                    />
                </Card>
                <StudyNotice />
            </ScrollBody>
            {isLuckBesideChart && <LuckDock />}
        </ChartTabScreen>
    );
}
