import { useTranslation } from 'react-i18next';
import AboutSettings from '@/components/about/AboutSettings/AboutSettings';
import BackupSettings from '@/components/backup/BackupSettings/BackupSettings';
import Screen from '@/components/ui/Screen/Screen';
import ScrollBody from '@/components/ui/ScrollBody/ScrollBody';
import TopBar from '@/components/ui/TopBar/TopBar';
import AccountSettings from '../AccountSettings/AccountSettings';
import DisplaySettings from '../DisplaySettings/DisplaySettings';
import HolidaySettings from '../HolidaySettings/HolidaySettings';
import NewChartSettings from '../NewChartSettings/NewChartSettings';
import SchoolSettings from '../SchoolSettings/SchoolSettings';

export default function SettingsScreen() {
    const { t } = useTranslation();

    return (
        <Screen hasTabBar>
            <TopBar title={t('tabs.settings')} />
            <ScrollBody>
                <DisplaySettings />
                <NewChartSettings />
                <SchoolSettings />
                <HolidaySettings />
                <BackupSettings />
                <AccountSettings />
                <AboutSettings />
            </ScrollBody>
        </Screen>
    );
}
