import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { listMajorItems, listMonthlyItems, listYearlyItems, type LuckItem } from '@/content/luckItems';
import { findLuckAt } from '@/engine';
import type { LuckColumnLabel } from '@/types/chartColumn';
import { useCurrentChart } from './useCurrentChart';
import { useLuckSelection } from './useLuckSelection';
import { useNow } from './useNow';

export interface LuckStripState {
    kind: LuckColumnLabel;
    /** In order of time. */
    items: LuckItem[];
    selectedIndex: number;
    /** The item that holds today, or −1. */
    currentIndex: number;
    onSelect: (item: LuckItem) => void;
}

interface LuckStrips extends Record<LuckColumnLabel, LuckStripState> {
    /** `null` when today's periods are already selected, or today is outside the chart's timeline. */
    selectToday: (() => void) | null;
}

function findYearIndex(items: LuckItem[], year: number): number {
    return items.findIndex(({ years }) => years.includes(year));
}

/** The major, yearly and monthly strips of the open chart. Items and handlers keep their identity across renders. */
export function useLuckStrips(): LuckStrips {
    const { t } = useTranslation('chart');
    const { chart } = useCurrentChart();
    const { major, year, monthIndex, selectYear, selectMonth } = useLuckSelection();
    const { year: currentYear, index: currentMonthIndex } = findLuckAt(chart, useNow()).monthly;

    const majorItems = useMemo(() => listMajorItems(chart, t), [chart, t]);
    const yearlyItems = useMemo(() => listYearlyItems(chart, major, t), [chart, major, t]);
    const monthlyItems = useMemo(() => listMonthlyItems(chart, year, t), [chart, year, t]);

    const onSelect = useCallback(
        (item: LuckItem) => {
            selectYear(item.years.includes(currentYear) ? currentYear : item.years[0]);
            if (item.month) {
                selectMonth(item.month.index);
            }
        },
        [currentYear, selectYear, selectMonth],
    );

    function selectToday() {
        selectYear(currentYear);
        selectMonth(currentMonthIndex);
    }

    function createYearStrip(kind: LuckColumnLabel, items: LuckItem[]): LuckStripState {
        return {
            kind,
            items,
            selectedIndex: findYearIndex(items, year),
            currentIndex: findYearIndex(items, currentYear),
            onSelect,
        };
    }

    const isTodayOnTimeline = findYearIndex(majorItems, currentYear) !== -1;
    const isTodaySelected = year === currentYear && monthIndex === currentMonthIndex;

    return {
        major: createYearStrip('major', majorItems),
        yearly: createYearStrip('yearly', yearlyItems),
        monthly: {
            kind: 'monthly',
            items: monthlyItems,
            selectedIndex: monthIndex,
            currentIndex: year === currentYear ? currentMonthIndex : -1,
            onSelect,
        },
        selectToday: isTodayOnTimeline && !isTodaySelected ? selectToday : null,
    };
}
