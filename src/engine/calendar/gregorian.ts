import { InputError } from '../inputError';
import { floorMod } from '../sexagenary';

/** The first supported solar year. */
export const MIN_YEAR = 1900;
/** The last supported solar year. */
export const MAX_YEAR = 2100;

export const SOLAR_RANGE = { min: `${MIN_YEAR}-01-01`, max: `${MAX_YEAR}-12-31` };

/** A Gregorian date; `month` and `day` count from 1. */
export interface CivilDate {
    year: number;
    month: number;
    day: number;
}

const DAYS_IN_MONTH = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
/** Days from 0000-03-01 to 1970-01-01. Counting years from March puts the leap day last. */
const DAYS_BEFORE_EPOCH = 719_468;
const DAYS_PER_400_YEARS = 146_097;
const DAYS_PER_4_YEARS = 1461;

export function getDaysInMonth(year: number, month: number): number {
    const hasLeapDay = month === 2 && year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
    return hasLeapDay ? 29 : DAYS_IN_MONTH[month - 1];
}

// Both conversions divide non-negative integers, so `| 0` is the floor, without a function call on an interpreter.

/** Days since 1970-01-01. */
export function toEpochDay(year: number, month: number, day: number): number {
    const marchYear = month > 2 ? year : year - 1;
    const marchMonth = month > 2 ? month - 3 : month + 9;
    const leapDays = ((marchYear / 4) | 0) - ((marchYear / 100) | 0) + ((marchYear / 400) | 0);
    const dayOfYear = (((153 * marchMonth + 2) / 5) | 0) + day - 1;
    return marchYear * 365 + leapDays + dayOfYear - DAYS_BEFORE_EPOCH;
}

export function fromEpochDay(epochDay: number): CivilDate {
    const quarterDays = 4 * (epochDay + DAYS_BEFORE_EPOCH) + 3;
    const century = (quarterDays / DAYS_PER_400_YEARS) | 0;
    const dayOfCentury = ((quarterDays % DAYS_PER_400_YEARS) / 4) | 0;
    const marchYear = 100 * century + (((4 * dayOfCentury + 3) / DAYS_PER_4_YEARS) | 0);
    const dayOfYear = (((4 * dayOfCentury + 3) % DAYS_PER_4_YEARS) / 4) | 0;
    const marchMonth = ((5 * dayOfYear + 2) / 153) | 0;
    return {
        year: marchMonth < 10 ? marchYear : marchYear + 1,
        month: marchMonth < 10 ? marchMonth + 3 : marchMonth - 9,
        day: dayOfYear - (((153 * marchMonth + 2) / 5) | 0) + 1,
    };
}

/** 0 is Sunday; 1970-01-01 was a Thursday. */
export function getWeekday(epochDay: number): number {
    return floorMod(epochDay + 4, 7);
}

export function isIntegerInRange(value: number, min: number, max: number): boolean {
    return value >= min && value <= max && value % 1 === 0;
}

/** `toEpochDay` for untrusted input: throws an `InputError` unless the date exists in the supported range. */
export function toCheckedEpochDay(year: number, month: number, day: number): number {
    if (!isIntegerInRange(year, MIN_YEAR, MAX_YEAR)) {
        throw new InputError('outOfRange', SOLAR_RANGE);
    }
    if (!isIntegerInRange(month, 1, 12)) {
        throw new InputError('invalidMonth', { month });
    }
    const dayCount = getDaysInMonth(year, month);
    if (!isIntegerInRange(day, 1, dayCount)) {
        throw new InputError('invalidSolarDay', { year, month, day, dayCount });
    }
    return toEpochDay(year, month, day);
}
