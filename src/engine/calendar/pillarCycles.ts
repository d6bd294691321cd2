import { getPillarByIndex, type Pillar } from '../sexagenary';
import { MS_PER_HOUR } from '../time/units';
import type { Pillars, RatHourRule } from '../types';
import { getSajuYear } from './solarTerms';

// Years, months, days and hours each run through the sixty pillars without a break, so the traditional month-stem and
// hour-stem tables follow from counting twelve months a year and twelve hours a day.

const EPOCH_JULIAN_DAY_NUMBER = 2_440_588;
/** Year 4 was 甲子, and its first month 丙寅. */
const CYCLE_START_YEAR = 4;
export const FIRST_MONTH_INDEX = 2;
const DAY_INDEX_OFFSET = 49;
export const RAT_HOUR_START = 23;

/** Pillars of a known hour. */
export interface CompletePillars extends Pillars {
    hour: Pillar;
}

/** The pillar of the year that starts at the 입춘 of `sajuYear`; works for any year. */
export function getYearPillar(sajuYear: number): Pillar {
    return getPillarByIndex(sajuYear - CYCLE_START_YEAR);
}

export function getMonthPillar(monthOrdinal: number): Pillar {
    return getPillarByIndex(monthOrdinal - 12 * CYCLE_START_YEAR + FIRST_MONTH_INDEX);
}

function toJulianDayNumber(epochDay: number): number {
    return epochDay + EPOCH_JULIAN_DAY_NUMBER;
}

export function getDayIndex(epochDay: number): number {
    return (toJulianDayNumber(epochDay) + DAY_INDEX_OFFSET) % 60;
}

/** Year and month come from `monthOrdinal`; day and hour from `correctedTime`, a local time in milliseconds. */
export function getFourPillars(monthOrdinal: number, correctedTime: number, ratHourRule: RatHourRule): CompletePillars {
    const epochHour = Math.floor(correctedTime / MS_PER_HOUR);
    const epochDay = Math.floor(epochHour / 24);
    const hour = epochHour - 24 * epochDay;
    const dayIndex = getDayIndex(epochDay);
    const usesNextDay = hour === RAT_HOUR_START && ratHourRule === 'late';
    const usesNextDayHourStem = hour === RAT_HOUR_START && ratHourRule !== 'early';
    const hourBranch = Math.floor(((hour + 1) % 24) / 2);
    return {
        year: getYearPillar(getSajuYear(monthOrdinal)),
        month: getMonthPillar(monthOrdinal),
        day: getPillarByIndex(usesNextDay ? dayIndex + 1 : dayIndex),
        hour: getPillarByIndex(12 * (usesNextDayHourStem ? dayIndex + 1 : dayIndex) + hourBranch),
    };
}

export function getThreePillars(monthOrdinal: number, epochDay: number): Pillars {
    return {
        year: getYearPillar(getSajuYear(monthOrdinal)),
        month: getMonthPillar(monthOrdinal),
        day: getPillarByIndex(getDayIndex(epochDay)),
        hour: null,
    };
}
