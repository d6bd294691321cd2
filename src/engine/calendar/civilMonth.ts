import { floorMod } from '../sexagenary';
import { type CivilDate, isIntegerInRange, MAX_YEAR, MIN_YEAR } from './gregorian';

/** A Gregorian month; `month` counts from 1. */
export type CivilMonth = Pick<CivilDate, 'year' | 'month'>;

/** Whether the month exists and lies in 1900–2100. */
export function isSupportedMonth({ year, month }: CivilMonth): boolean {
    return isIntegerInRange(year, MIN_YEAR, MAX_YEAR) && isIntegerInRange(month, 1, 12);
}

/** The month `monthCount` months later (earlier if negative), or `null` outside 1900–2100. */
export function addMonths({ year, month }: CivilMonth, monthCount: number): CivilMonth | null {
    const monthIndex = month - 1 + monthCount;
    const result = { year: year + Math.floor(monthIndex / 12), month: floorMod(monthIndex, 12) + 1 };
    return isSupportedMonth(result) ? result : null;
}
