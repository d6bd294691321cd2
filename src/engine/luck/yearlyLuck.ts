import { getYearPillar } from '../calendar/pillarCycles';
import type { Pillar } from '../sexagenary';
import { type LuckTimeline, type MajorLuck, YEARS_PER_PERIOD } from './majorLuck';

/** A year's luck (세운), from the 입춘 of `year` to the next. */
export interface YearlyLuck extends Pillar {
    year: number;
    /** The age reached in `year`, counted as the chart's `daewoon` are; never below the age at birth. */
    age: number;
}

/** The luck of any one year, past 2100 too. */
export function getYearlyLuck({ daewoon, solarBirthDate }: LuckTimeline, year: number): YearlyLuck {
    const ageZeroYear = daewoon[0].startYear - daewoon[0].startAge;
    return { ...getYearPillar(year), year, age: Math.max(year, solarBirthDate.year) - ageZeroYear };
}

function listYears(timeline: LuckTimeline, firstYear: number, yearCount: number): YearlyLuck[] {
    return Array.from({ length: yearCount }, (_, index) => getYearlyLuck(timeline, firstYear + index));
}

/** The ten years of a major luck period. */
export function listYearlyLuck(timeline: LuckTimeline, period: MajorLuck): YearlyLuck[] {
    return listYears(timeline, period.startYear, YEARS_PER_PERIOD);
}

/** The 0–11 years from that of the year pillar up to the first major luck period. */
export function listYearsBeforeMajorLuck(timeline: LuckTimeline): YearlyLuck[] {
    return listYears(timeline, timeline.birthSajuYear, timeline.daewoon[0].startYear - timeline.birthSajuYear);
}
