import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '@/components/ui/AppText/AppText';
import { buildCalendarCells, type CalendarCell } from '@/content/calendarCells';
import { WEEKDAY_KEYS } from '@/content/calendarFormat';
import { formatDate } from '@/content/dateFormat';
import type { CalendarDay, CivilDate } from '@/engine';
import type { HolidayTitles } from '@/hooks/useHolidayTitles';
import { useLanguage } from '@/hooks/useLanguage';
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
    const language = useLanguage();
    const isoToday = formatDate(today);
    const cellsByWeek = useMemo(
        () => buildCalendarCells(weeks, { t, language, isoToday, holidayTitles }),
        [weeks, t, language, isoToday, holidayTitles],
    );

    // Cells are keyed by position, so that a change of month updates them instead of remounting them.
    function renderCell(cell: CalendarCell | null, weekday: number) {
        return cell ? (
            <DayCell
                key={weekday}
                cell={cell}
                isSelected={cell.day.date.day === selectedDate.day}
                onSelect={onSelect}
            />
        ) : (
            <View key={weekday} style={cellStyles.cell} />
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
            {cellsByWeek.map((week, weekIndex) => (
                <View key={weekIndex} style={styles.week}>
                    {week.map(renderCell)}
                </View>
            ))}
        </View>
    );
}
