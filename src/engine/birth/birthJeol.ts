import { getTermEvent, type SolarTermEvent } from '../time/termEvent';
import { type CivilDateTime, findPeriodAtInstant, toCivilDateTime } from '../time/wallClock';
import { getZoneHistory } from '../time/zoneHistory';
import type { Birth } from '../types';
import type { ResolvedBirth } from './resolveBirth';

/** A jeol that a birth is compared with. */
export interface BirthJeol extends SolarTermEvent {
    /** `instant` at the UTC offset of the birth; `null` when `localDateTime` already has that offset. */
    birthClockDateTime: CivilDateTime | null;
}

export function getBirthJeol(termOrdinal: number, { timeZone }: Birth, { period }: ResolvedBirth): BirthJeol {
    const jeol = getTermEvent(termOrdinal, timeZone);
    const jeolPeriod = findPeriodAtInstant(getZoneHistory(timeZone), jeol.instant);
    const hasSameOffset = jeolPeriod.utcOffsetMs === period.utcOffsetMs;
    return { ...jeol, birthClockDateTime: hasSameOffset ? null : toCivilDateTime(jeol.instant + period.utcOffsetMs) };
}
