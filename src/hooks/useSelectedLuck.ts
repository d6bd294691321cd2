import { useMemo } from 'react';
import { getYearPillar, listMonthlyLuck, type MonthlyLuck } from '@/engine';
import type { ChartColumn, LuckColumnLabel } from '@/types/chartColumn';
import { useCurrentChart } from './useCurrentChart';
import { useLuckSelection } from './useLuckSelection';

interface SelectedLuck {
    /** Major, yearly and monthly, in that order. */
    columns: ChartColumn<LuckColumnLabel>[];
    monthly: MonthlyLuck;
}

/** The pillars of the selected luck periods. */
export function useSelectedLuck(): SelectedLuck {
    const { timeZone } = useCurrentChart().chart;
    const { major, year, monthIndex } = useLuckSelection();

    return useMemo(() => {
        const monthly = listMonthlyLuck(year, timeZone)[monthIndex];
        return {
            columns: [
                { label: 'major', pillar: major },
                { label: 'yearly', pillar: getYearPillar(year) },
                { label: 'monthly', pillar: monthly },
            ],
            monthly,
        };
    }, [major, year, monthIndex, timeZone]);
}
