import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '@/components/ui/AppText/AppText';
import { WEEKDAY_KEYS } from '@/content/calendarFormat';
import { formatDate } from '@/content/dateFormat';
import type { CalendarDay, CivilDate } from '@/engine';
import type { HolidayTitles } from '@/hooks/useHolidayTitles';
import DayCell from '../DayCell/DayCell';
import { styles as cellStyles } from '../DayCell/DayCell.styles';
import { styles } from './MonthGrid.styles';

interface MonthGridProps {
    weeks: CalendarDay[][];
    today: CivilDate;
    selectedDate: CivilDate;
    holidayTitles: HolidayTitles;
    onSelect: (date: CivilDate) => void;
}

export default function MonthGrid({ weeks, today, selectedDate, holidayTitles, onSelect }: MonthGridProps) {
    const { t } = useTranslation('calendar');
    const isoToday = formatDate(today);

    // Cells are keyed by position, so that a change of month updates them instead of remounting them.
    function renderCell(day: CalendarDay) {
        if (!day.inMonth) {
            return <View key={day.weekday} style={cellStyles.cell} />;
        }
        const isoDate = formatDate(day.date);
        return (
            <DayCell
                key={day.weekday}
                day={day}
                holidayTitle={holidayTitles.get(isoDate)}
                isToday={isoDate === isoToday}
                isSelected={day.date.day === selectedDate.day}
                onSelect={onSelect}
            />
        );
    }

    return (
        <View role="radiogroup" aria-label={t('days')}>
            <View aria-hidden style={styles.week}>
                {WEEKDAY_KEYS.map((key) => (
                    <AppText key={key} variant="caption" tone="secondary" isDense style={styles.weekday}>
                        {t(`shortWeekdays.${key}`)}
                    </AppText>
                ))}
            </View>
            {weeks.map((week, weekIndex) => (
                <View key={weekIndex} style={styles.week}>
                    {week.map(renderCell)}
                </View>
            ))}
        </View>
    );
}
