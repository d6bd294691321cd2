import fc from 'fast-check';

import { type Birth, formatPillarHanja, GENDERS, RAT_HOUR_RULES } from '@/engine';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const SEEDED = { seed: 20270108, numRuns: 500 };

export const LOS_ANGELES = { timeZone: 'America/Los_Angeles', longitude: -118.244 };
export const NEW_YORK = { timeZone: 'America/New_York', longitude: -74.006 };
export const APIA = { timeZone: 'Pacific/Apia', longitude: -171.75 };

/** `dateTime` is `YYYY-MM-DD HH:mm`, or the date alone for an unknown hour. */
export function createBirth(dateTime: string, overrides: Partial<Birth> = {}): Birth {
    const [birthDate, birthTime = null] = dateTime.split(' ');
    return {
        gender: 'male',
        calendarType: 'solar',
        birthDate,
        birthTime,
        longitude: 126.978,
        trueSolar: false,
        ratHourRule: 'late',
        ...overrides,
    };
}

/** Year, month, day and hour in hanja. */
export function formatPillars({ year, month, day, hour }) {
    return [year, month, day, hour].filter(Boolean).map(formatPillarHanja).join(' ');
}

export function formatPillarList(pillars) {
    return pillars.map(formatPillarHanja).join(' ');
}

/** Formats epoch milliseconds as `YYYY-MM-DD HH:mm` in UTC. */
function formatTimestamp(timestamp: number) {
    return new Date(timestamp).toISOString().slice(0, 16).replace('T', ' ');
}

export function formatDateTime({ year, month, day, hour, minute }) {
    return formatTimestamp(Date.UTC(year, month - 1, day, hour, minute));
}

export function toCivilDate(timestamp: number) {
    const date = new Date(timestamp);
    return { year: date.getUTCFullYear(), month: date.getUTCMonth() + 1, day: date.getUTCDate() };
}

export function createBirthArbitrary(firstYear = 1900, lastYear = 2100) {
    const minutes = { min: Date.UTC(firstYear, 0, 1) / MINUTE, max: Date.UTC(lastYear + 1, 0, 1) / MINUTE - 1 };
    const options = fc.record({
        gender: fc.constantFrom(...GENDERS),
        longitude: fc.integer({ min: 124_000, max: 132_000 }).map((thousandths) => thousandths / 1000),
        trueSolar: fc.boolean(),
        ratHourRule: fc.constantFrom(...RAT_HOUR_RULES),
    });
    return fc
        .tuple(fc.noBias(fc.integer(minutes)), options)
        .map(([minute, overrides]) => createBirth(formatTimestamp(minute * MINUTE), overrides));
}
