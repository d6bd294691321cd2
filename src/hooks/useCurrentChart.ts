import { createContext } from 'react';
import type { ComputedChart } from '@/engine';
import type { ChartProfile } from '@/types/chartProfile';
import { useRequiredContext } from './useRequiredContext';

export interface CurrentChart {
    profile: ChartProfile;
    chart: ComputedChart;
}

export const CurrentChartContext = createContext<CurrentChart | null>(null);

/** The chart whose tabs are open. */
export function useCurrentChart(): CurrentChart {
    return useRequiredContext(CurrentChartContext, 'CurrentChartProvider');
}
