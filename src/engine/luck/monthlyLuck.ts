import { MAX_YEAR, MIN_YEAR } from '../calendar/gregorian';
import { getMonthPillar } from '../calendar/pillarCycles';
import { getJeolOrdinal, getMonthOrdinalStartingIn, getSajuYear } from '../calendar/solarTerms';
import type { Pillar } from '../sexagenary';
import { getTermEvent, type SolarTermEvent } from '../time/termEvent';

const MIN_MONTH_ORDINAL = getMonthOrdinalStartingIn(MIN_YEAR, 1);
const MAX_MONTH_ORDINAL = getMonthOrdinalStartingIn(MAX_YEAR, 12);

/** A month's luck (월운), from one jeol to the next. */
export interface MonthlyLuck extends Pillar {
    /** The saju year: its last month starts in January of `year + 1`. */
    year: number;
    /** 0 (寅, from 입춘) to 11 (丑, from 소한). */
    index: number;
    /** The term that starts the month; `null` outside 1900–2100. */
    jeol: SolarTermEvent | null;
}

export function getMonthlyLuck(monthOrdinal: number, timeZone: string | undefined): MonthlyLuck {
    const isInRange = monthOrdinal >= MIN_MONTH_ORDINAL && monthOrdinal <= MAX_MONTH_ORDINAL;
    return {
        ...getMonthPillar(monthOrdinal),
        year: getSajuYear(monthOrdinal),
        index: monthOrdinal % 12,
        jeol: isInRange ? getTermEvent(getJeolOrdinal(monthOrdinal), timeZone) : null,
    };
}

/** The twelve months of `sajuYear`, 寅 to 丑, each with its jeol on the wall clock of `timeZone`. */
export function listMonthlyLuck(sajuYear: number, timeZone?: string): MonthlyLuck[] {
    return Array.from({ length: 12 }, (_, index) => getMonthlyLuck(12 * sajuYear + index, timeZone));
}
