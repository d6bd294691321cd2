import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import TermHeading from '@/components/terms/TermHeading/TermHeading';
import AppText from '@/components/ui/AppText/AppText';
import Card from '@/components/ui/Card/Card';
import { WEEKDAY_KEYS } from '@/content/calendarFormat';
import { formatDate } from '@/content/dateFormat';
import type { CalendarDay } from '@/engine';
import type { HolidayTitles } from '@/hooks/useHolidayTitles';
import DayEvents from '../DayEvents/DayEvents';
import { styles } from './MonthEvents.styles';

interface MonthEventsProps {
    days: CalendarDay[];
    holidayTitles: HolidayTitles;
}

/** The month's solar terms and holidays, under the full names for which a grid cell has no room. */
export default memo(function MonthEvents({ days, holidayTitles }: MonthEventsProps) {
    const { t } = useTranslation('calendar');
    const eventDays = days
        .map((day) => ({ ...day, holidayTitle: holidayTitles.get(formatDate(day.date)) }))
        .filter((day) => day.solarTerm !== null || day.holidayTitle !== undefined);
    const hasHolidays = eventDays.some((day) => day.holidayTitle !== undefined);
    const title = t(hasHolidays ? 'events.termsAndHolidays' : 'events.terms');

    return (
        <Card
            role="group"
            aria-label={title}
            title={<TermHeading concept={{ key: 'basics.solarTerms' }} label={title} />}
            style={styles.card}
        >
            {eventDays.map(({ date, weekday, solarTerm, holidayTitle }) => (
                <View key={date.day} style={styles.row}>
                    <AppText tone="secondary" style={styles.date}>
                        {t('format.shortDay', { day: date.day, weekday: t(`shortWeekdays.${WEEKDAY_KEYS[weekday]}`) })}
                    </AppText>
                    <View style={styles.events}>
                        <DayEvents solarTerm={solarTerm} holidayTitle={holidayTitle} />
                    </View>
                </View>
            ))}
        </Card>
    );
});
