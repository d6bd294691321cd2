import table from '../../../assets/data/generated/lunar-months.json';
import { InputError } from '../inputError';
import { isIntegerInRange, MAX_YEAR, MIN_YEAR, toCheckedEpochDay, toEpochDay } from './gregorian';

/** A date in the Korean lunar calendar; a leap month has the number of the month before it. */
export interface LunarDate {
    year: number;
    month: number;
    day: number;
    leap: boolean;
}

// `startDays` holds the epoch day on which each month begins. By lunar year, `newYearIndexes` holds the index of its
// first month in `startDays`, and `leapMonths` the number of its leap month, or 0.
const { firstYear, newYearIndexes, leapMonths, startDays } = table;

const SYNODIC_MONTH_DAYS = 29.530588861;
const MIN_EPOCH_DAY = toEpochDay(MIN_YEAR, 1, 1);
const MAX_EPOCH_DAY = toEpochDay(MAX_YEAR, 12, 31);
const LUNAR_RANGE = { min: '1899-12-01', max: '2100-12-01' };

function findMonthIndex(epochDay: number): number {
    // A month starts within two days of its mean start, so the nearest mean start is this month's or the next one's.
    const nearestIndex = Math.round((epochDay - startDays[0]) / SYNODIC_MONTH_DAYS);
    return startDays[nearestIndex] <= epochDay ? nearestIndex : nearestIndex - 1;
}

/** Converts a solar date to the Korean lunar calendar; throws an `InputError` if it is invalid or out of range. */
export function toLunar(year: number, month: number, day: number): LunarDate {
    const epochDay = toCheckedEpochDay(year, month, day);
    const monthIndex = findMonthIndex(epochDay);
    const lunarYear = monthIndex < newYearIndexes[year - firstYear] ? year - 1 : year;
    const leapMonth = leapMonths[lunarYear - firstYear];
    const elapsedMonths = monthIndex - newYearIndexes[lunarYear - firstYear];
    const hasReachedLeapMonth = leapMonth !== 0 && elapsedMonths >= leapMonth;
    return {
        year: lunarYear,
        month: hasReachedLeapMonth ? elapsedMonths : elapsedMonths + 1,
        day: epochDay - startDays[monthIndex] + 1,
        leap: hasReachedLeapMonth && elapsedMonths === leapMonth,
    };
}

/** Throws an `InputError` unless the lunar date exists and its solar date is in the supported range. */
export function convertLunarToEpochDay(year: number, month: number, day: number, leap: boolean): number {
    if (!isIntegerInRange(year, firstYear, MAX_YEAR)) {
        throw new InputError('outOfRange', LUNAR_RANGE);
    }
    if (!isIntegerInRange(month, 1, 12)) {
        throw new InputError('invalidMonth', { month });
    }
    const leapMonth = leapMonths[year - firstYear];
    if (leap && leapMonth === 0) {
        throw new InputError('noLeapMonth', { year, month });
    }
    if (leap && leapMonth !== month) {
        throw new InputError('wrongLeapMonth', { year, month, leapMonth });
    }
    const hasReachedLeapMonth = leap || (leapMonth !== 0 && month > leapMonth);
    const monthIndex = newYearIndexes[year - firstYear] + (hasReachedLeapMonth ? month : month - 1);
    const dayCount = startDays[monthIndex + 1] - startDays[monthIndex];
    if (!isIntegerInRange(day, 1, dayCount)) {
        throw new InputError('invalidLunarDay', { year, month, day, dayCount });
    }
    const epochDay = startDays[monthIndex] + day - 1;
    if (epochDay < MIN_EPOCH_DAY || epochDay > MAX_EPOCH_DAY) {
        throw new InputError('outOfRange', LUNAR_RANGE);
    }
    return epochDay;
}
