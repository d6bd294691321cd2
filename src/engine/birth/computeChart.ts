import { analysePillars, type PillarAnalysis } from '../analysis';
import { fromEpochDay } from '../calendar/gregorian';
import { getSajuYear } from '../calendar/solarTerms';
import { listMajorLuck, type LuckTimeline } from '../luck/majorLuck';
import { DEFAULT_TIME_ZONE } from '../time/zoneHistory';
import { type Birth, type Conventions, DEFAULT_CONVENTIONS } from '../types';
import { type BirthPillars, toBirthPillars } from './computePillars';
import { resolveBirth } from './resolveBirth';

/** A birth's pillars, their analysis and the major luck periods. */
export type ComputedChart = BirthPillars & PillarAnalysis & LuckTimeline;

/** `computePillars`, `analysePillars` and the ten `daewoon` periods; throws an `InputError` for an invalid birth. */
export function computeChart(birth: Birth, conventions: Conventions = DEFAULT_CONVENTIONS): ComputedChart {
    const resolved = resolveBirth(birth);
    const birthPillars = toBirthPillars(resolved);
    const { pillars, daewoonStartAge } = birthPillars;
    const solarBirthDate = fromEpochDay(resolved.epochDay);
    return {
        ...analysePillars(pillars, birth.gender, conventions),
        ...birthPillars,
        solarBirthDate,
        birthSajuYear: getSajuYear(resolved.monthOrdinal),
        timeZone: birth.timeZone ?? DEFAULT_TIME_ZONE,
        daewoon: listMajorLuck(pillars, birth.gender, daewoonStartAge, solarBirthDate.year, conventions.ageCounting),
    };
}
