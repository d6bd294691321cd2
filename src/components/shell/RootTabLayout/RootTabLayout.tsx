import { getFocusedRouteNameFromRoute, type NavigationState } from '@react-navigation/native';
import { Tabs } from 'expo-router';
import { useTranslation } from 'react-i18next';
import TabBar, { type TabDefinition } from '@/components/ui/TabBar/TabBar';
import DeferredNavigator from '../DeferredNavigator/DeferredNavigator';

/** Whether the focused tab shows a screen other than its first. */
function hasDetailScreen({ routes, index }: NavigationState): boolean {
    return (getFocusedRouteNameFromRoute(routes[index]) ?? 'index') !== 'index';
}

export default function RootTabLayout() {
    const { t } = useTranslation();
    const tabs: TabDefinition[] = [
        { routeName: 'index', label: t('tabs.charts'), icon: 'albums-outline', activeIcon: 'albums' },
        { routeName: 'calendar', label: t('tabs.calendar'), icon: 'calendar-outline', activeIcon: 'calendar' },
        { routeName: 'study', label: t('tabs.study'), icon: 'book-outline', activeIcon: 'book' },
        { routeName: 'community', label: t('tabs.community'), icon: 'chatbubbles-outline', activeIcon: 'chatbubbles' },
        { routeName: 'settings', label: t('tabs.settings'), icon: 'settings-outline', activeIcon: 'settings' },
    ];

    return (
        <Tabs
            screenOptions={{ headerShown: false }}
            layout={(layoutProps) => <DeferredNavigator {...layoutProps} />}
            tabBar={(tabBarProps) =>
                hasDetailScreen(tabBarProps.state) ? null : <TabBar tabs={tabs} {...tabBarProps} />
            }
        />
    );
}
