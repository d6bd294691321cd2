import { getTermInstant, SOLAR_TERMS, type SolarTermId } from '../calendar/solarTerms';
import { type CivilDateTime, toLocalDateTime } from './wallClock';

/** One occurrence of a solar term. */
export interface SolarTermEvent {
    id: SolarTermId;
    /** Epoch milliseconds. */
    instant: number;
    /** The wall clock at `instant` in the zone asked for, daylight saving included. */
    localDateTime: CivilDateTime;
}

export function getTermEvent(termOrdinal: number, timeZone: string | undefined): SolarTermEvent {
    const instant = getTermInstant(termOrdinal);
    return {
        id: SOLAR_TERMS[termOrdinal % 24],
        instant,
        localDateTime: toLocalDateTime(instant, timeZone),
    };
}
