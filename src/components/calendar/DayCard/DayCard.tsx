import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import TermButton from '@/components/terms/TermButton/TermButton';
import TermTile from '@/components/terms/TermTile/TermTile';
import AppText from '@/components/ui/AppText/AppText';
import Card from '@/components/ui/Card/Card';
import { formatDayTitle, formatLunarDate } from '@/content/calendarFormat';
import type { CalendarDay, ClockSettings, PillarAnalysis } from '@/engine';
import DailyLuck from '../DailyLuck/DailyLuck';
import DayEvents from '../DayEvents/DayEvents';
import HourGrid from '../HourGrid/HourGrid';
import { styles } from './DayCard.styles';

const TILE_SIZE = 36;

interface DayCardProps {
    day: CalendarDay;
    holidayTitle?: string;
    chart?: PillarAnalysis;
    clock: ClockSettings;
    now: number;
}

export default memo(function DayCard({ day, holidayTitle, chart, clock, now }: DayCardProps) {
    const { t } = useTranslation('calendar');
    const { date, weekday, pillar, lunarDate, solarTerm } = day;

    return (
        <Card role="group" aria-label={t('selectedDay')}>
            <View style={styles.header}>
                <View style={styles.titles}>
                    <AppText role="heading" variant="subtitle">
                        {formatDayTitle(t, date, weekday)}
                    </AppText>
                    {lunarDate && (
                        <TermButton
                            concept={{ key: lunarDate.leap ? 'time.leapMonth' : 'time.lunarCalendar' }}
                            aria-label={formatLunarDate(t, lunarDate)}
                            style={styles.lunarDate}
                        >
                            <AppText tone="secondary">{formatLunarDate(t, lunarDate)}</AppText>
                        </TermButton>
                    )}
                    <DayEvents solarTerm={solarTerm} holidayTitle={holidayTitle} />
                </View>
                <TermTile kind="stem" index={pillar.stem} size={TILE_SIZE} />
                <TermTile kind="branch" index={pillar.branch} size={TILE_SIZE} />
            </View>
            {chart && <DailyLuck pillar={pillar} chart={chart} />}
            <HourGrid date={date} clock={clock} chart={chart} now={now} />
        </Card>
    );
});
