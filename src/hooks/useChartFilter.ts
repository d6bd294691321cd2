import { useCallback, useMemo, useState } from 'react';
import { hasFavouriteChart, listGroups } from '@/services/library/chartIndex';
import type { ChartProfile } from '@/types/chartProfile';
import { useAppSelector } from './useAppStore';

export type ChartFilter = 'all' | 'favourites' | `group:${string}`;

/** The filters that the saved charts offer, and the selected one. */
export function useChartFilter() {
    const buckets = useAppSelector((state) => state.charts.buckets);
    const groups = useMemo(() => listGroups(buckets), [buckets]);
    const hasFavourites = useMemo(() => hasFavouriteChart(buckets), [buckets]);
    const [filter, setFilter] = useState<ChartFilter>('all');

    // A filter ceases to exist with its last chart.
    const isOffered = filter === 'favourites' ? hasFavourites : groups.some((group) => filter === `group:${group}`);
    if (filter !== 'all' && !isOffered) {
        setFilter('all');
    }

    const isIncluded = useCallback(
        ({ favourite, group }: ChartProfile) =>
            filter === 'all' ||
            (filter === 'favourites' && favourite === true) ||
            (group !== undefined && filter === `group:${group}`),
        [filter],
    );

    return { groups, hasFavourites, filter, setFilter, isIncluded };
}
