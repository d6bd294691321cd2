import { MAX_YEAR, MIN_YEAR } from '../../src/engine/calendar/gregorian';
import { computeSolarTermInstant } from './ephemeris';

/** Covers one extra year at each end, so that every supported birth has a jeol on both sides. */
export function buildSolarTermTable() {
    const firstYear = MIN_YEAR - 1;
    const epochSeconds = [];
    for (let year = firstYear; year <= MAX_YEAR + 1; year++) {
        for (let index = 0; index < 24; index++) {
            epochSeconds.push(Math.round(computeSolarTermInstant(year, index) / 1000));
        }
    }
    return { firstYear, epochSeconds };
}
