import { type CompletePillars, getFourPillars } from '../calendar/pillarCycles';
import { findMonthOrdinal } from '../calendar/solarTerms';
import { type ClockSettings, getCorrectedOffset } from './correction';
import { type CivilDateTime, findPeriodAtInstant, toCivilDateTime } from './wallClock';
import { getZoneHistory } from './zoneHistory';

/** The pillars and clocks of an instant. */
export interface MomentPillars {
    pillars: CompletePillars;
    localDateTime: CivilDateTime;
    correctedDateTime: CivilDateTime;
}

/** The four pillars and the wall clock at `instant`, in epoch milliseconds. */
export function computePillarsAt(instant: number, settings: ClockSettings): MomentPillars {
    const monthOrdinal = findMonthOrdinal(instant);
    const period = findPeriodAtInstant(getZoneHistory(settings.timeZone), instant);
    const correctedTime = instant + getCorrectedOffset(period, settings);
    return {
        pillars: getFourPillars(monthOrdinal, correctedTime, settings.ratHourRule),
        localDateTime: toCivilDateTime(instant + period.utcOffsetMs),
        correctedDateTime: toCivilDateTime(correctedTime),
    };
}
