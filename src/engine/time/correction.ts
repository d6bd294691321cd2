import { InputError } from '../inputError';
import type { Birth } from '../types';
import { MS_PER_DAY, MS_PER_DEGREE } from './units';
import type { ClockOffset } from './zoneHistory';

/** The longitude of Seoul, the default birthplace. */
export const DEFAULT_LONGITUDE = 126.978;

/** The choices that turn a clock time into day and hour pillars; any `Birth` is one. */
export type ClockSettings = Pick<Birth, 'timeZone' | 'longitude' | 'trueSolar' | 'ratHourRule'>;

export function assertLongitude(longitude: number): void {
    // Negated so that NaN fails too.
    if (!(longitude >= -180 && longitude <= 180)) {
        throw new InputError('invalidLongitude', { value: longitude });
    }
}

/** (longitude − meridian) × 4 minutes, wrapped to ±180° so that zones across the date line keep their date. */
export function getLongitudeCorrection(longitude: number, standardOffsetMs: number): number {
    const correction = Math.round(longitude * MS_PER_DEGREE) - standardOffsetMs;
    return correction - Math.round(correction / MS_PER_DAY) * MS_PER_DAY;
}

/** The offset of corrected time from UTC: standard time, plus the longitude correction under true solar time. */
export function getCorrectedOffset({ standardOffsetMs }: ClockOffset, settings: ClockSettings): number {
    assertLongitude(settings.longitude);
    return settings.trueSolar
        ? standardOffsetMs + getLongitudeCorrection(settings.longitude, standardOffsetMs)
        : standardOffsetMs;
}
