import { type CivilDate, fromEpochDay } from '../calendar/gregorian';
import { type LunarDate, toLunar } from '../calendar/lunar';
import { getDayIndex, RAT_HOUR_START } from '../calendar/pillarCycles';
import { getJeolOrdinal, getSajuYear } from '../calendar/solarTerms';
import { getExactStartAge, getStartAge, isYangYear, type LuckDirection } from '../luck/majorLuck';
import { getSexagenaryIndex, type Stem } from '../sexagenary';
import { MS_PER_DAY } from '../time/units';
import type { Birth, Gender, RatHourRule } from '../types';
import { type BirthJeol, getBirthJeol } from './birthJeol';
import { type ClockEvidence, explainClock } from './clockEvidence';
import { resolveBirth, type ResolvedBirth } from './resolveBirth';

/** How the day pillar was counted. */
export interface DayEvidence {
    /** The corrected date, or the solar date entered when the hour is unknown. */
    date: CivilDate;
    /** (Julian day number + 49) mod 60, where 0 is 甲子. */
    sexagenaryIndex: number;
    /** Whether the `late` rule then moved the day pillar on by one. */
    advancedByRatHour: boolean;
}

/** Why major luck runs in its direction and starts at its age. */
export interface LuckEvidence {
    gender: Gender;
    yearStem: Stem;
    /** A male of a yang year and a female of a yin year run forward. */
    isYangYear: boolean;
    direction: LuckDirection;
    /** The next jeol when forward, the previous one when backward. */
    jeol: BirthJeol;
    /** The time between the birth and `jeol`; never negative. */
    durationMs: number;
    /** The duration in days ÷ 3. */
    exactStartAge: number;
    /** `exactStartAge` rounded half up, at least 1. */
    startAge: number;
}

/** The working behind each pillar and the start of major luck. */
export interface BirthEvidence {
    solarDate: CivilDate;
    lunarDate: LunarDate;
    /** `null` when the hour is unknown: year, month and start age then use local noon. */
    clock: ClockEvidence | null;
    /** `jeol` is the 입춘 of the birth's calendar year; a birth before it belongs to the previous `sajuYear`. */
    year: { sajuYear: number; jeol: BirthJeol };
    /** The birth lies between `jeol` and `nextJeol`. */
    month: { jeol: BirthJeol; nextJeol: BirthJeol };
    day: DayEvidence;
    /** The chart's rule if the corrected time is 23:00–23:59, otherwise `null`. */
    appliedRatHourRule: RatHourRule | null;
    luck: LuckEvidence;
}

function explainDay({ correctedTime, epochDay, pillars }: ResolvedBirth): DayEvidence {
    const correctedDay = correctedTime === null ? epochDay : Math.floor(correctedTime / MS_PER_DAY);
    const sexagenaryIndex = getDayIndex(correctedDay);
    return {
        date: fromEpochDay(correctedDay),
        sexagenaryIndex,
        advancedByRatHour: getSexagenaryIndex(pillars.day) !== sexagenaryIndex,
    };
}

function explainLuck(birth: Birth, resolved: ResolvedBirth): LuckEvidence {
    return {
        gender: birth.gender,
        yearStem: resolved.pillars.year.stem,
        isYangYear: isYangYear(resolved.pillars.year),
        direction: resolved.direction,
        jeol: getBirthJeol(resolved.luckJeolOrdinal, birth, resolved),
        durationMs: resolved.luckDurationMs,
        exactStartAge: getExactStartAge(resolved.luckDurationMs),
        startAge: getStartAge(resolved.luckDurationMs),
    };
}

/** The intermediate values of `computePillars(birth)`, with every term on the birthplace's wall clock. */
export function explainBirth(birth: Birth): BirthEvidence {
    const resolved = resolveBirth(birth);
    const solarDate = fromEpochDay(resolved.epochDay);
    const sajuYear = getSajuYear(resolved.monthOrdinal);
    const clock = explainClock(birth, resolved);
    const getJeol = (monthOrdinal: number) => getBirthJeol(getJeolOrdinal(monthOrdinal), birth, resolved);
    return {
        solarDate,
        lunarDate: toLunar(solarDate.year, solarDate.month, solarDate.day),
        clock,
        year: { sajuYear, jeol: getJeol(12 * solarDate.year) },
        month: { jeol: getJeol(resolved.monthOrdinal), nextJeol: getJeol(resolved.monthOrdinal + 1) },
        day: explainDay(resolved),
        appliedRatHourRule: clock?.correctedDateTime.hour === RAT_HOUR_START ? birth.ratHourRule : null,
        luck: explainLuck(birth, resolved),
    };
}
