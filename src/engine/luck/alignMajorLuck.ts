import { findMajorLuck, type MajorLuck, YEARS_PER_PERIOD } from './majorLuck';

/** A run of years in which neither chart changes period; a side is `null` outside its ten periods. */
export interface AlignedLuckSpan {
    startYear: number;
    /** Inclusive. */
    endYear: number;
    first: MajorLuck | null;
    second: MajorLuck | null;
}

/** Lines up two charts' `daewoon` by calendar year, with a new span wherever either changes period. */
export function alignMajorLuck(first: readonly MajorLuck[], second: readonly MajorLuck[]): AlignedLuckSpan[] {
    const periodBounds = [...first, ...second].flatMap(({ startYear }) => [startYear, startYear + YEARS_PER_PERIOD]);
    const boundaryYears = [...new Set(periodBounds)].sort((left, right) => left - right);
    return boundaryYears
        .slice(0, -1)
        .map((startYear, index) => ({
            startYear,
            endYear: boundaryYears[index + 1] - 1,
            first: findMajorLuck(first, startYear),
            second: findMajorLuck(second, startYear),
        }))
        .filter((span) => span.first !== null || span.second !== null);
}
