import { createContext } from 'react';
import type { MajorLuck } from '@/engine';
import { useRequiredContext } from './useRequiredContext';

export interface LuckSelection {
    /** The period that holds `year`; `null` for a year before the first period. */
    major: MajorLuck | null;
    /** A saju year, which starts at 입춘. */
    year: number;
    /** 0 is the 寅 month. */
    monthIndex: number;
    /** Selecting a major luck period is selecting one of its years. */
    selectYear: (year: number) => void;
    selectMonth: (monthIndex: number) => void;
}

export const LuckSelectionContext = createContext<LuckSelection | null>(null);

/** The selected luck periods, shared by the tabs of the open chart. */
export function useLuckSelection(): LuckSelection {
    return useRequiredContext(LuckSelectionContext, 'CurrentChartProvider');
}
