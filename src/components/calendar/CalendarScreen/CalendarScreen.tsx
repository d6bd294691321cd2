import { useTranslation } from 'react-i18next';
import Screen from '@/components/ui/Screen/Screen';
import TopBar from '@/components/ui/TopBar/TopBar';
import { useDeviceClock } from '@/hooks/useDeviceClock';
import { useNow } from '@/hooks/useNow';
import MomentCard from '../MomentCard/MomentCard';
import PillarCalendar from '../PillarCalendar/PillarCalendar';

export default function CalendarScreen() {
    const { t } = useTranslation();
    const clock = useDeviceClock();
    const now = useNow();

    return (
        <Screen hasTabBar>
            <TopBar title={t('tabs.calendar')} />
            <PillarCalendar clock={clock} now={now} header={<MomentCard clock={clock} now={now} />} />
        </Screen>
    );
}
