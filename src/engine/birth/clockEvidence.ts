import { getLongitudeCorrection } from '../time/correction';
import { MS_PER_DEGREE } from '../time/units';
import { type CivilDateTime, containsWallTime, findPeriodAtInstant, toCivilDateTime } from '../time/wallClock';
import { type ClockOffset, getZoneHistory } from '../time/zoneHistory';
import type { Birth } from '../types';
import type { ResolvedBirth } from './resolveBirth';

/** A clock change that skipped or repeated the time entered. */
export interface ClockChange {
    kind: 'skipped' | 'repeated';
    /** The offset before the change: the reading of a skipped time, and the first reading of a repeated one. */
    before: ClockOffset;
    /** The offset after the change: the second reading of a repeated time. */
    after: ClockOffset;
    /** The offset that the chart uses. */
    applied: 'before' | 'after';
}

/** The steps from the clock to the corrected time: − `daylightSavingMs`, then + `longitudeCorrectionMs`. */
export interface ClockEvidence extends ClockOffset {
    clockDateTime: CivilDateTime;
    /** The clock less daylight saving. */
    standardDateTime: CivilDateTime;
    longitude: number;
    /** The meridian of the standard time in force, in degrees east and within 180° of `longitude`. */
    meridian: number;
    /** (longitude − meridian) × 4 minutes; part of `correctedDateTime` only when `trueSolar` is on. */
    longitudeCorrectionMs: number;
    trueSolar: boolean;
    correctedDateTime: CivilDateTime;
    /** `null` when the clock showed the time exactly once. */
    clockChange: ClockChange | null;
}

function pickOffset({ utcOffsetMs, standardOffsetMs, daylightSavingMs }: ClockOffset): ClockOffset {
    return { utcOffsetMs, standardOffsetMs, daylightSavingMs };
}

function findClockChange(birth: Birth, resolved: ResolvedBirth): ClockChange | null {
    const { firstPeriod, repeatPeriod, period, wallTime } = resolved;
    if (repeatPeriod === null && containsWallTime(firstPeriod, wallTime)) {
        return null;
    }
    return {
        kind: repeatPeriod === null ? 'skipped' : 'repeated',
        before: pickOffset(firstPeriod),
        after: pickOffset(findPeriodAtInstant(getZoneHistory(birth.timeZone), firstPeriod.endInstant)),
        applied: period === firstPeriod ? 'before' : 'after',
    };
}

export function explainClock(birth: Birth, resolved: ResolvedBirth): ClockEvidence | null {
    const { period, wallTime, correctedTime } = resolved;
    if (correctedTime === null) {
        return null;
    }
    const meridian = period.standardOffsetMs / MS_PER_DEGREE;
    return {
        ...pickOffset(period),
        clockDateTime: toCivilDateTime(wallTime),
        standardDateTime: toCivilDateTime(wallTime - period.daylightSavingMs),
        longitude: birth.longitude,
        meridian: meridian + 360 * Math.round((birth.longitude - meridian) / 360),
        longitudeCorrectionMs: getLongitudeCorrection(birth.longitude, period.standardOffsetMs),
        trueSolar: birth.trueSolar,
        correctedDateTime: toCivilDateTime(correctedTime),
        clockChange: findClockChange(birth, resolved),
    };
}
