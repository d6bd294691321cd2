import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { computeChart, type ComputedChart, findLuckAt, findMajorLuck } from '@/engine';
import { CurrentChartContext } from '@/hooks/useCurrentChart';
import { type LuckSelection, LuckSelectionContext } from '@/hooks/useLuckSelection';
import { useConventions } from '@/hooks/useSettings';
import type { ChartProfile } from '@/types/chartProfile';

interface CurrentChartProviderProps {
    profile: ChartProfile;
    children: ReactNode;
}

/** Today's periods, or the start of the first period when today is outside the chart's timeline. */
function getInitialSelection(chart: ComputedChart) {
    const { phase, monthly } = findLuckAt(chart, Date.now());
    const isOnTimeline = phase === 'inPeriod' || phase === 'beforeFirstPeriod';
    return isOnTimeline
        ? { chart, year: monthly.year, monthIndex: monthly.index }
        : { chart, year: chart.daewoon[0].startYear, monthIndex: 0 };
}

export default function CurrentChartProvider({ profile, children }: CurrentChartProviderProps) {
    const conventions = useConventions();
    const chart = useMemo(() => computeChart(profile, conventions), [profile, conventions]);
    const currentChart = useMemo(() => ({ profile, chart }), [profile, chart]);

    const [selection, setSelection] = useState(() => getInitialSelection(chart));
    // An edit can move the timeline away from the selected year.
    if (selection.chart !== chart) {
        setSelection(getInitialSelection(chart));
    }
    const selectYear = useCallback((year: number) => setSelection((previous) => ({ ...previous, year })), []);
    const selectMonth = useCallback(
        (monthIndex: number) => setSelection((previous) => ({ ...previous, monthIndex })),
        [],
    );
    const luckSelection = useMemo<LuckSelection>(
        () => ({
            major: findMajorLuck(selection.chart.daewoon, selection.year),
            year: selection.year,
            monthIndex: selection.monthIndex,
            selectYear,
            selectMonth,
        }),
        [selection, selectYear, selectMonth],
    );

    return (
        <CurrentChartContext value={currentChart}>
            <LuckSelectionContext value={luckSelection}>{children}</LuckSelectionContext>
        </CurrentChartContext>
    );
}
