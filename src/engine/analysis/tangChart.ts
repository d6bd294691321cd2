import type { Branch } from '../sexagenary';
import type { ByPosition } from './positions';

/** The Tang-style chart (唐四柱). Each star is given as its branch, whose hanja is its `tangStar` glossary id. */
export function computeTangChart(
    lunarDate: { year: number; month: number; day: number },
    hourBranch: Branch | null,
): ByPosition<Branch> {
    // Each count starts on the previous star, so month 1, day 1 and the 子 hour add nothing.
    const year = (lunarDate.year - 4) % 12;
    const month = (year + lunarDate.month - 1) % 12;
    const day = (month + lunarDate.day - 1) % 12;
    return { year, month, day, hour: hourBranch === null ? null : (day + hourBranch) % 12 };
}
