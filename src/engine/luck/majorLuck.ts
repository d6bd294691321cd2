import type { CivilDate } from '../calendar/gregorian';
import { getPillarByIndex, getSexagenaryIndex, type Pillar } from '../sexagenary';
import { MS_PER_DAY } from '../time/units';
import type { AgeCounting, Gender, Pillars } from '../types';

const PERIOD_COUNT = 10;
export const YEARS_PER_PERIOD = 10;
/** Three days between birth and jeol stand for one year of life. */
const MS_PER_LUCK_YEAR = 3 * MS_PER_DAY;

/** The way that major luck steps through the cycle from the month pillar. */
export type LuckDirection = 'forward' | 'backward';

/** A ten-year major luck period (대운). */
export interface MajorLuck extends Pillar {
    /** 0–9. */
    index: number;
    startAge: number;
    /** The period starts at the 입춘 of this year. */
    startYear: number;
}

/** What places a person's luck in time; any `ComputedChart` is one. */
export interface LuckTimeline {
    birthInstant: number;
    solarBirthDate: CivilDate;
    /** The year of the year pillar: the solar year less one for a birth before 입춘. */
    birthSajuYear: number;
    timeZone: string;
    daewoon: MajorLuck[];
}

export function isYangYear(yearPillar: Pillar): boolean {
    return yearPillar.stem % 2 === 0;
}

/** Forward for a male of a yang year or a female of a yin year, otherwise backward. */
export function getLuckDirection(yearPillar: Pillar, gender: Gender): LuckDirection {
    return isYangYear(yearPillar) === (gender === 'male') ? 'forward' : 'backward';
}

export function getExactStartAge(durationMs: number): number {
    return durationMs / MS_PER_LUCK_YEAR;
}

export function getStartAge(durationMs: number): number {
    return Math.max(1, Math.round(getExactStartAge(durationMs)));
}

/** The ten major luck pillars in order, which need no date. */
export function listMajorLuckPillars(pillars: Pick<Pillars, 'year' | 'month'>, gender: Gender): Pillar[] {
    const step = getLuckDirection(pillars.year, gender) === 'forward' ? 1 : -1;
    const monthIndex = getSexagenaryIndex(pillars.month);
    const luckPillars = [];
    for (let distance = 1; distance <= PERIOD_COUNT; distance++) {
        luckPillars.push(getPillarByIndex(monthIndex + step * distance));
    }
    return luckPillars;
}

export function listMajorLuck(
    pillars: Pillars,
    gender: Gender,
    firstStartAge: number,
    birthYear: number,
    ageCounting: AgeCounting,
): MajorLuck[] {
    // Korean age is 1 in the year of birth, so the same age falls a year earlier.
    const ageZeroYear = ageCounting === 'korean' ? birthYear - 1 : birthYear;
    return listMajorLuckPillars(pillars, gender).map(({ stem, branch }, index) => {
        const startAge = firstStartAge + YEARS_PER_PERIOD * index;
        return { index, stem, branch, startAge, startYear: ageZeroYear + startAge };
    });
}

/** The period that holds `sajuYear`, or `null` before the first and after the tenth. */
export function findMajorLuck(daewoon: readonly MajorLuck[], sajuYear: number): MajorLuck | null {
    return daewoon.find(({ startYear }) => sajuYear >= startYear && sajuYear < startYear + YEARS_PER_PERIOD) ?? null;
}
