import { type CivilDate, fromEpochDay } from '../calendar/gregorian';
import { MS_PER_DAY, MS_PER_SECOND } from './units';
import { type ClockPeriod, getZoneHistory, type ZoneHistory } from './zoneHistory';

// An "instant" is epoch milliseconds. A "time" is milliseconds since 1970-01-01 00:00 on some local clock.

/** A date and a time of day on some local clock. */
export interface CivilDateTime extends CivilDate {
    hour: number;
    minute: number;
    second: number;
}

export function toCivilDateTime(time: number): CivilDateTime {
    const epochDay = Math.floor(time / MS_PER_DAY);
    const { year, month, day } = fromEpochDay(epochDay);
    const secondOfDay = ((time - epochDay * MS_PER_DAY) / MS_PER_SECOND) | 0;
    const minuteOfDay = (secondOfDay / 60) | 0;
    return { year, month, day, hour: (minuteOfDay / 60) | 0, minute: minuteOfDay % 60, second: secondOfDay % 60 };
}

/** The index of the period that `wallTime` is read in. A skipped or repeated time takes the one before the change. */
export function findPeriodIndex(history: ZoneHistory, wallTime: number): number {
    let low = 0;
    let high = history.length - 1;
    while (low < high) {
        const middle = (low + high) >> 1;
        const period = history[middle];
        if (wallTime - period.utcOffsetMs < period.endInstant) {
            high = middle;
        } else {
            low = middle + 1;
        }
    }
    return containsWallTime(history[low], wallTime) ? low : low - 1;
}

/** Whether the clock showed `wallTime` during `period`. */
export function containsWallTime(period: ClockPeriod, wallTime: number): boolean {
    const instant = wallTime - period.utcOffsetMs;
    return instant >= period.startInstant && instant < period.endInstant;
}

/** The period after `periodIndex` if the clock showed `wallTime` again in it, otherwise `null`. */
export function findRepeatPeriod(history: ZoneHistory, periodIndex: number, wallTime: number): ClockPeriod | null {
    const nextPeriod = history[periodIndex + 1];
    return nextPeriod !== undefined && containsWallTime(nextPeriod, wallTime) ? nextPeriod : null;
}

export function findPeriodAtInstant(history: ZoneHistory, instant: number): ClockPeriod {
    // No offset reaches a day, so the search starts at or before the period of `instant`.
    let index = findPeriodIndex(history, instant - MS_PER_DAY);
    while (history[index].endInstant <= instant) {
        index++;
    }
    return history[index];
}

/** The wall clock of `timeZone` (default Asia/Seoul) at `instant`, in epoch milliseconds. */
export function toLocalDateTime(instant: number, timeZone?: string): CivilDateTime {
    return toCivilDateTime(instant + findPeriodAtInstant(getZoneHistory(timeZone), instant).utcOffsetMs);
}
