import { type MajorLuck, YEARS_PER_PERIOD } from '@/engine';

/** `endYear` is inclusive. */
export function formatYearRange(startYear: number, endYear: number): string {
    return startYear === endYear ? String(startYear) : `${startYear}–${endYear}`;
}

export function formatPeriodYears({ startYear }: MajorLuck): string {
    return formatYearRange(startYear, startYear + YEARS_PER_PERIOD - 1);
}
