import { deltat } from 'astronomia';

import { MS_PER_DAY } from '../../src/engine/time/units';
import { readTzdataLines } from './tzdata';

export const J2000 = 2_451_545;
const UNIX_EPOCH_JULIAN_DAY = 2_440_587.5;
const TT_MINUS_TAI_SECONDS = 32.184;
const NTP_EPOCH = Date.UTC(1900, 0, 1);

const LEAP_SECONDS = readTzdataLines('leap-seconds.list')
    .filter((line) => !line.startsWith('#'))
    .map((line) => line.split(/\s+/).map(Number))
    .map(([ntpSeconds, taiMinusUtc]) => ({ instant: NTP_EPOCH + ntpSeconds * 1000, taiMinusUtc }));

/** Converts a Julian ephemeris day to epoch milliseconds: UT before 1972, UTC from then on. */
export function toInstant(jde: number): number {
    const terrestrialTime = (jde - UNIX_EPOCH_JULIAN_DAY) * MS_PER_DAY;
    const leapSecond = LEAP_SECONDS.findLast(({ instant }) => instant <= terrestrialTime);
    const deltaT = leapSecond
        ? TT_MINUS_TAI_SECONDS + leapSecond.taiMinusUtc
        : deltat.deltaT(2000 + (jde - J2000) / 365.25);
    return terrestrialTime - deltaT * 1000;
}
