import { Tabs } from 'expo-router';
import { useTranslation } from 'react-i18next';
import DeferredNavigator from '@/components/shell/DeferredNavigator/DeferredNavigator';
import TabBar, { type TabDefinition } from '@/components/ui/TabBar/TabBar';
import type { ChartProfile } from '@/types/chartProfile';
import CurrentChartProvider from '../CurrentChartProvider/CurrentChartProvider';
import FocusedLuckProvider from '../FocusedLuckProvider/FocusedLuckProvider';

interface ChartTabLayoutProps {
    profile: ChartProfile;
}

export default function ChartTabLayout({ profile }: ChartTabLayoutProps) {
    const { t } = useTranslation();
    const tabs: TabDefinition[] = [
        { routeName: 'index', label: t('chartTabs.chart'), icon: 'grid-outline', activeIcon: 'grid' },
        { routeName: 'calendar', label: t('chartTabs.calendar'), icon: 'calendar-outline', activeIcon: 'calendar' },
        { routeName: 'analysis', label: t('chartTabs.analysis'), icon: 'pie-chart-outline', activeIcon: 'pie-chart' },
        { routeName: 'day-pillar', label: t('chartTabs.dayPillar'), icon: 'person-outline', activeIcon: 'person' },
        { routeName: 'compass', label: t('chartTabs.compass'), icon: 'compass-outline', activeIcon: 'compass' },
        { routeName: 'graphs', label: t('chartTabs.graphs'), icon: 'analytics-outline', activeIcon: 'analytics' },
    ];

    return (
        <CurrentChartProvider profile={profile}>
            {/* With `none`, back leaves the chart from every tab instead of stepping to the first tab. */}
            <Tabs
                backBehavior="none"
                screenOptions={{ headerShown: false }}
                layout={(layoutProps) => <DeferredNavigator {...layoutProps} />}
                screenLayout={({ children }) => <FocusedLuckProvider>{children}</FocusedLuckProvider>}
                tabBar={(tabBarProps) => <TabBar tabs={tabs} hasLabels {...tabBarProps} />}
            />
        </CurrentChartProvider>
    );
}
