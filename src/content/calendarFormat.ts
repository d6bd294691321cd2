import type { TFunction } from 'i18next';
import type { CivilDate, CivilMonth, LunarDate } from '@/engine';

export const MONTH_KEYS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'] as const;
export const WEEKDAY_KEYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'] as const;

type Translate = TFunction<'calendar'>;

/** "February 2027" or "2027년 2월". */
export function formatMonthTitle(t: Translate, { year, month }: CivilMonth): string {
    return t('format.monthTitle', { year, month: t(`months.${MONTH_KEYS[month - 1]}`) });
}

/** "10 February" or "2월 10일". */
export function formatMonthDay(t: Translate, { month, day }: CivilDate): string {
    return t('format.monthDay', { month: t(`months.${MONTH_KEYS[month - 1]}`), day });
}

/** "Wednesday 10 February" or "2월 10일 수요일". `weekday` 0 is Sunday. */
export function formatDayTitle(t: Translate, { month, day }: CivilDate, weekday: number): string {
    return t('format.dayTitle', {
        month: t(`months.${MONTH_KEYS[month - 1]}`),
        day,
        weekday: t(`weekdays.${WEEKDAY_KEYS[weekday]}`),
    });
}

/** "Lunar month 1, day 4" or "음력 1월 4일". */
export function formatLunarDate(t: Translate, { month, day, leap }: LunarDate): string {
    return t(leap ? 'format.leapLunarDate' : 'format.lunarDate', { month, day });
}

/** "6.1", or in a leap month "L6.1" or "윤6.1". */
export function formatShortLunarDate(t: Translate, { month, day, leap }: LunarDate): string {
    return `${leap ? t('format.leapMark') : ''}${month}.${day}`;
}
