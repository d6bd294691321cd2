import { getStartAge, type LuckDirection } from '../luck/majorLuck';
import { type CivilDateTime, toCivilDateTime } from '../time/wallClock';
import type { Birth, Pillars } from '../types';
import { resolveBirth, type ResolvedBirth } from './resolveBirth';

/** All that a list row needs. */
export interface BirthPillars {
    /** Epoch milliseconds, at local noon when the hour is unknown; orders births across calendars and zones. */
    birthInstant: number;
    /** The time that the day and hour pillars come from; `null` when the hour is unknown. */
    correctedDateTime: CivilDateTime | null;
    pillars: Pillars;
    daewoonDirection: LuckDirection;
    daewoonStartAge: number;
}

export function toBirthPillars(resolved: ResolvedBirth): BirthPillars {
    return {
        birthInstant: resolved.instant,
        correctedDateTime: resolved.correctedTime === null ? null : toCivilDateTime(resolved.correctedTime),
        pillars: resolved.pillars,
        daewoonDirection: resolved.direction,
        daewoonStartAge: getStartAge(resolved.luckDurationMs),
    };
}

/** The four pillars and the start of major luck; throws an `InputError` for an invalid birth. */
export function computePillars(birth: Birth): BirthPillars {
    return toBirthPillars(resolveBirth(birth));
}
