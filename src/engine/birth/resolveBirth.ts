import { getFourPillars, getThreePillars } from '../calendar/pillarCycles';
import { findMonthOrdinal, getJeolOrdinal, getTermInstant } from '../calendar/solarTerms';
import { getLuckDirection, type LuckDirection } from '../luck/majorLuck';
import { getCorrectedOffset } from '../time/correction';
import { MS_PER_DAY, MS_PER_HOUR } from '../time/units';
import { findPeriodIndex, findRepeatPeriod } from '../time/wallClock';
import { type ClockPeriod, getZoneHistory } from '../time/zoneHistory';
import type { Birth, Pillars } from '../types';
import { parseBirthDate, parseBirthTime } from './parseBirth';

const NOON = 12 * MS_PER_HOUR;

/** Every intermediate value from a birth to its pillars. Results, evidence and close calls all read this. */
export interface ResolvedBirth {
    /** The solar date on the wall clock. */
    epochDay: number;
    wallTime: number;
    firstPeriod: ClockPeriod;
    /** The period in which the clock showed `wallTime` a second time. */
    repeatPeriod: ClockPeriod | null;
    /** The period that `wallTime` was read in. */
    period: ClockPeriod;
    instant: number;
    /** `null` when the hour is unknown. */
    correctedTime: number | null;
    monthOrdinal: number;
    pillars: Pillars;
    direction: LuckDirection;
    /** The term ordinal of the jeol that the start age is measured to or from. */
    luckJeolOrdinal: number;
    luckDurationMs: number;
}

export function resolveBirth(birth: Birth): ResolvedBirth {
    const { birthTime } = birth;
    const epochDay = parseBirthDate(birth.birthDate, birth.calendarType);
    const wallTime = epochDay * MS_PER_DAY + (birthTime === null ? NOON : parseBirthTime(birthTime));

    const history = getZoneHistory(birth.timeZone);
    const periodIndex = findPeriodIndex(history, wallTime);
    const firstPeriod = history[periodIndex];
    const repeatPeriod = findRepeatPeriod(history, periodIndex, wallTime);
    const period = repeatPeriod !== null && birth.secondOccurrence ? repeatPeriod : firstPeriod;
    const instant = wallTime - period.utcOffsetMs;
    const correctedOffset = getCorrectedOffset(period, birth);
    const correctedTime = birthTime === null ? null : instant + correctedOffset;

    // The instant, not the corrected time, is compared with the terms: a term happens at once at every longitude.
    const monthOrdinal = findMonthOrdinal(instant);
    const pillars =
        correctedTime === null
            ? getThreePillars(monthOrdinal, epochDay)
            : getFourPillars(monthOrdinal, correctedTime, birth.ratHourRule);

    const direction = getLuckDirection(pillars.year, birth.gender);
    const luckJeolOrdinal = getJeolOrdinal(direction === 'forward' ? monthOrdinal + 1 : monthOrdinal);
    const luckDurationMs = Math.abs(getTermInstant(luckJeolOrdinal) - instant);

    return {
        epochDay,
        wallTime,
        firstPeriod,
        repeatPeriod,
        period,
        instant,
        correctedTime,
        monthOrdinal,
        pillars,
        direction,
        luckJeolOrdinal,
        luckDurationMs,
    };
}
