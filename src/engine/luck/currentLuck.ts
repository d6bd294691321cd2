import { findMonthOrdinal } from '../calendar/solarTerms';
import { findMajorLuck, type LuckTimeline, type MajorLuck } from './majorLuck';
import { getMonthlyLuck, type MonthlyLuck } from './monthlyLuck';
import { getYearlyLuck, type YearlyLuck } from './yearlyLuck';

/** Where an instant lies relative to a birth and its ten major luck periods. */
export type LuckPhase = 'beforeBirth' | 'beforeFirstPeriod' | 'inPeriod' | 'afterLastPeriod';

/** The luck periods that hold an instant. */
export interface CurrentLuck {
    phase: LuckPhase;
    /** `null` unless `phase` is `inPeriod`. */
    major: MajorLuck | null;
    yearly: YearlyLuck;
    monthly: MonthlyLuck;
}

/** The major, yearly and monthly luck at `instant`; years and major periods turn at 입춘, months at their jeol. */
export function findLuckAt(timeline: LuckTimeline, instant: number): CurrentLuck {
    const monthly = getMonthlyLuck(findMonthOrdinal(instant), timeline.timeZone);
    const yearly = getYearlyLuck(timeline, monthly.year);
    if (instant < timeline.birthInstant) {
        return { phase: 'beforeBirth', major: null, yearly, monthly };
    }
    if (yearly.year < timeline.daewoon[0].startYear) {
        return { phase: 'beforeFirstPeriod', major: null, yearly, monthly };
    }
    const major = findMajorLuck(timeline.daewoon, yearly.year);
    return { phase: major === null ? 'afterLastPeriod' : 'inPeriod', major, yearly, monthly };
}
