import { type CivilDate, toCheckedEpochDay } from '../calendar/gregorian';
import { getFourPillars, RAT_HOUR_START } from '../calendar/pillarCycles';
import { findMonthOrdinal } from '../calendar/solarTerms';
import type { Pillar } from '../sexagenary';
import { type ClockSettings, getCorrectedOffset } from '../time/correction';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../time/units';
import { type CivilDateTime, findPeriodAtInstant, findPeriodIndex, toLocalDateTime } from '../time/wallClock';
import { getZoneHistory, type ZoneHistory } from '../time/zoneHistory';

// Corrected hours since midnight at which the slots of a day start and end.
const BOUNDARIES_FROM_23 = [-1, 1, 3, 5, 7, 9, 11, 13, 15, 17, 19, 21, 23];
const BOUNDARIES_FROM_MIDNIGHT = [0, 1, 3, 5, 7, 9, 11, 13, 15, 17, 19, 21, 23, 24];

/** An hour pillar and the clock times that it covers. */
export interface HourlyLuck extends Pillar {
    /** The day's second 子 slot, 23:00–23:59 corrected (야자시); only under the `early` and `split` rules. */
    lateNight: boolean;
    /** The first whole wall-clock minute of the slot; it can lie on a neighbouring date. */
    start: CivilDateTime;
    /** Exclusive: the `start` of the next slot. */
    end: CivilDateTime;
    /** Whether the clock showed `start` twice, and the slot starts at the second. */
    startsAtSecondOccurrence: boolean;
    startInstant: number;
    endInstant: number;
}

/** The instant of the first whole wall-clock minute whose corrected time has reached `correctedTime`. */
function findBoundaryInstant(history: ZoneHistory, correctedTime: number, settings: ClockSettings): number {
    // Corrected time is within a day of the wall clock, so the search starts at or before the boundary's period.
    let index = findPeriodIndex(history, correctedTime - MS_PER_DAY);
    while (correctedTime - getCorrectedOffset(history[index], settings) >= history[index].endInstant) {
        index++;
    }
    const period = history[index];
    const instant = Math.max(correctedTime - getCorrectedOffset(period, settings), period.startInstant);
    return Math.ceil((instant + period.utcOffsetMs) / MS_PER_MINUTE) * MS_PER_MINUTE - period.utcOffsetMs;
}

function isSecondOccurrence(history: ZoneHistory, instant: number): boolean {
    const period = findPeriodAtInstant(history, instant);
    return history[findPeriodIndex(history, instant + period.utcOffsetMs)] !== period;
}

/**
 * The hours in which `computePillars` gives the day pillar of `date`: twelve from 23:00 the evening before under
 * `late`, otherwise thirteen from midnight, the last being `lateNight`. A slot that the clock skipped is left out.
 */
export function listHourlyLuck(date: CivilDate, settings: ClockSettings): HourlyLuck[] {
    const midnight = toCheckedEpochDay(date.year, date.month, date.day) * MS_PER_DAY;
    const history = getZoneHistory(settings.timeZone);
    const hours = settings.ratHourRule === 'late' ? BOUNDARIES_FROM_23 : BOUNDARIES_FROM_MIDNIGHT;
    const correctedTimes = hours.map((hour) => midnight + hour * MS_PER_HOUR);
    const instants = correctedTimes.map((correctedTime) => findBoundaryInstant(history, correctedTime, settings));
    return instants
        .slice(0, -1)
        .map((startInstant, index) => ({
            ...getFourPillars(findMonthOrdinal(startInstant), correctedTimes[index], settings.ratHourRule).hour,
            lateNight: hours[index] === RAT_HOUR_START,
            start: toLocalDateTime(startInstant, settings.timeZone),
            end: toLocalDateTime(instants[index + 1], settings.timeZone),
            startsAtSecondOccurrence: isSecondOccurrence(history, startInstant),
            startInstant,
            endInstant: instants[index + 1],
        }))
        .filter(({ startInstant, endInstant }) => startInstant < endInstant);
}
