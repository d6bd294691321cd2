import table from '../../../assets/data/generated/solar-terms.json';
import { InputError } from '../inputError';
import { MS_PER_DAY, MS_PER_SECOND } from '../time/units';
import { isIntegerInRange, SOLAR_RANGE } from './gregorian';

/** The ids of the 24 terms in the order of a solar year; even indexes are the twelve jeol, which start the months. */
// prettier-ignore
export const SOLAR_TERMS = [
    '小寒', '大寒', '立春', '雨水', '驚蟄', '春分', '淸明', '穀雨', '立夏', '小滿', '芒種', '夏至',
    '小暑', '大暑', '立秋', '處暑', '白露', '秋分', '寒露', '霜降', '立冬', '小雪', '大雪', '冬至',
] as const;

/** One of `SOLAR_TERMS`. */
export type SolarTermId = (typeof SOLAR_TERMS)[number];

// A "term ordinal" numbers the terms without a break: 24 × solar year + index.
// A "month ordinal" does so for the months between jeol: 12 × saju year + months since 寅.

const { firstYear, epochSeconds } = table;
const FIRST_TERM_ORDINAL = 24 * firstYear;
const FIRST_JEOL_INSTANT = epochSeconds[0] * MS_PER_SECOND;
const FIRST_MONTH_ORDINAL = 12 * firstYear - 1;
const MEAN_MONTH_MS = (365.2422 / 12) * MS_PER_DAY;

export function getTermInstant(termOrdinal: number): number {
    const seconds = epochSeconds[termOrdinal - FIRST_TERM_ORDINAL];
    if (seconds === undefined) {
        throw new InputError('outOfRange', SOLAR_RANGE);
    }
    return seconds * MS_PER_SECOND;
}

/** The instant of a solar term of 1899–2101, in epoch milliseconds; `index` 0 is 소한. */
export function solarTermInstant(year: number, index: number): number {
    if (!Number.isInteger(year) || !isIntegerInRange(index, 0, 23)) {
        throw new RangeError(`year must be an integer and index 0–23, received ${year} and ${index}`);
    }
    return getTermInstant(24 * year + index);
}

/** The term ordinal of the jeol that starts a month: the 寅 month starts at 입춘, index 2. */
export function getJeolOrdinal(monthOrdinal: number): number {
    return 2 * monthOrdinal + 2;
}

export function findMonthOrdinal(instant: number): number {
    // A jeol is within days of its mean date, so the nearest mean jeol starts this month or the next one.
    const nearestOrdinal = FIRST_MONTH_ORDINAL + Math.round((instant - FIRST_JEOL_INSTANT) / MEAN_MONTH_MS);
    return getTermInstant(getJeolOrdinal(nearestOrdinal)) <= instant ? nearestOrdinal : nearestOrdinal - 1;
}

/** The month whose jeol falls in the given civil month; each civil month has exactly one, near its 6th day. */
export function getMonthOrdinalStartingIn(year: number, month: number): number {
    return 12 * year + month - 2;
}

/** The year that runs from 입춘 to 입춘, numbered by the solar year in which it starts. */
export function getSajuYear(monthOrdinal: number): number {
    return Math.floor(monthOrdinal / 12);
}
