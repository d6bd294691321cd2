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
/** More than a day plus the largest offset of corrected time from UTC. */
const SEARCH_MARGIN_MS = 3 * MS_PER_DAY;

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

interface Slot {
    /** Corrected hours since midnight. */
    startHour: number;
    startInstant: number;
    endInstant: number;
}

function ceilToWallMinute(history: ZoneHistory, instant: number): number {
    const { utcOffsetMs } = findPeriodAtInstant(history, instant);
    return Math.ceil((instant + utcOffsetMs) / MS_PER_MINUTE) * MS_PER_MINUTE - utcOffsetMs;
}

/** Clips the day's slots to each clock period, then rejoins a slot that runs across a clock change. */
function listSlots(history: ZoneHistory, midnight: number, settings: ClockSettings): Slot[] {
    const hours = settings.ratHourRule === 'late' ? BOUNDARIES_FROM_23 : BOUNDARIES_FROM_MIDNIGHT;
    const nearbyPeriods = history.filter(
        ({ startInstant, endInstant }) =>
            endInstant > midnight - SEARCH_MARGIN_MS && startInstant < midnight + SEARCH_MARGIN_MS,
    );
    const slots: Slot[] = [];
    for (const period of nearbyPeriods) {
        const instants = hours
            .map((hour) => midnight + hour * MS_PER_HOUR - getCorrectedOffset(period, settings))
            .map((instant) => Math.min(Math.max(instant, period.startInstant), period.endInstant))
            .map((instant) => ceilToWallMinute(history, instant));
        hours.slice(0, -1).forEach((startHour, index) => {
            const [startInstant, endInstant] = instants.slice(index);
            const previous = slots[slots.length - 1];
            if (previous?.startHour === startHour && previous.endInstant === startInstant) {
                previous.endInstant = endInstant;
            } else if (startInstant < endInstant) {
                slots.push({ startHour, startInstant, endInstant });
            }
        });
    }
    return slots;
}

function isSecondOccurrence(history: ZoneHistory, instant: number): boolean {
    const period = findPeriodAtInstant(history, instant);
    return history[findPeriodIndex(history, instant + period.utcOffsetMs)] !== period;
}

/**
 * The hours in which `computePillars` gives the day pillar of `date`: twelve from 23:00 the evening before under
 * `late`, otherwise thirteen from midnight, the last being `lateNight`. A change of standard time can skip or
 * repeat a slot, so `startInstant` is the unique key.
 */
export function listHourlyLuck(date: CivilDate, settings: ClockSettings): HourlyLuck[] {
    const midnight = toCheckedEpochDay(date.year, date.month, date.day) * MS_PER_DAY;
    const history = getZoneHistory(settings.timeZone);
    return listSlots(history, midnight, settings).map(({ startHour, startInstant, endInstant }) => {
        const correctedTime = midnight + startHour * MS_PER_HOUR;
        return {
            ...getFourPillars(findMonthOrdinal(startInstant), correctedTime, settings.ratHourRule).hour,
            lateNight: startHour === RAT_HOUR_START,
            start: toLocalDateTime(startInstant, settings.timeZone),
            end: toLocalDateTime(endInstant, settings.timeZone),
            startsAtSecondOccurrence: isSecondOccurrence(history, startInstant),
            startInstant,
            endInstant,
        };
    });
}
