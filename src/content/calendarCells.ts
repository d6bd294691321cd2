import type { TFunction } from 'i18next';
import type { CalendarDay } from '@/engine';
import type { Language } from '@/types/settings';
import { formatLunarDate, formatShortLunarDate, MONTH_KEYS, WEEKDAY_KEYS } from './calendarFormat';
import { formatPillarReading } from './characters';
import { formatDate } from './dateFormat';
import { getTermShortTitle, getTermTitle } from './glossary';

/** The longest holiday title that fits a cell on a narrow phone. The cards below the grid give every title in full. */
const MAX_TITLE_LENGTH = { en: 7, ko: 4 };

/** A day of the month grid with all of its text. */
export interface CalendarCell {
    day: CalendarDay;
    isToday: boolean;
    /** The whole cell in words, for screen readers. */
    label: string;
    lunarText: string | null;
    solarTermText: string | null;
    holidayText: string | null;
}

interface CellContext {
    t: TFunction<'calendar'>;
    language: Language;
    /** `YYYY-MM-DD`, like the keys of `holidayTitles`. */
    isoToday: string;
    holidayTitles: ReadonlyMap<string, string>;
}

/** The cells of each week; `null` for a day of a neighbouring month. */
export function buildCalendarCells(
    weeks: CalendarDay[][],
    { t, language, isoToday, holidayTitles }: CellContext,
): (CalendarCell | null)[][] {
    // Translated once for all cells, because `t` dominates the cost of a cell. The second week is always in the month.
    const monthName = t(`months.${MONTH_KEYS[weeks[1][0].date.month - 1]}`);
    const weekdayNames = WEEKDAY_KEYS.map((key) => t(`weekdays.${key}`));

    function shortenHolidayTitle(title: string): string {
        return title.length <= MAX_TITLE_LENGTH[language] ? title : t('holiday');
    }

    function buildCell(day: CalendarDay): CalendarCell {
        const { date, weekday, pillar, lunarDate, solarTerm } = day;
        const isoDate = formatDate(date);
        const isToday = isoDate === isoToday;
        const holidayTitle = holidayTitles.get(isoDate);
        const labelParts = [
            t('format.dayTitle', { weekday: weekdayNames[weekday], month: monthName, day: date.day }),
            isToday && t('today'),
            formatPillarReading(pillar, language),
            lunarDate && formatLunarDate(t, lunarDate),
            solarTerm && getTermTitle(`solarTerm.${solarTerm.id}`, language),
            holidayTitle,
        ];
        return {
            day,
            isToday,
            label: labelParts.filter(Boolean).join(', '),
            lunarText: lunarDate && formatShortLunarDate(t, lunarDate),
            solarTermText: solarTerm && getTermShortTitle(`solarTerm.${solarTerm.id}`, language),
            holidayText: holidayTitle === undefined ? null : shortenHolidayTitle(holidayTitle),
        };
    }

    return weeks.map((week) => week.map((day) => (day.inMonth ? buildCell(day) : null)));
}
