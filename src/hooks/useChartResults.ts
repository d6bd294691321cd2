import { useMemo, useState } from 'react';
import type { ChartEntry } from '@/services/library/chartIndex';
import { createChartSearch } from '@/services/library/chartSearch';
import { queryCharts } from '@/services/library/queryCharts';
import type { ChartProfile } from '@/types/chartProfile';
import type { ChartSort } from '@/types/settings';
import { useAppSelector } from './useAppStore';

/** A screen and a half on a phone. Every keystroke of a search renders this many rows. */
const PAGE_SIZE = 14;

export interface ChartCriteria {
    query: string;
    sort: ChartSort;
    isIncluded: (profile: ChartProfile) => boolean;
}

export interface ChartResult {
    entry: ChartEntry;
    noteExcerpt?: string;
}

/** The saved charts that meet `criteria`, a page at a time. A new `criteria` object returns to the first page. */
export function useChartResults(criteria: ChartCriteria) {
    const charts = useAppSelector((state) => state.charts);
    const notes = useAppSelector((state) => state.notes);
    const [paging, setPaging] = useState({ criteria, limit: PAGE_SIZE });
    const limit = paging.criteria === criteria ? paging.limit : PAGE_SIZE;
    const { query, sort, isIncluded } = criteria;

    const search = useMemo(
        () => createChartSearch(query, charts.buckets, notes.buckets),
        [query, charts.buckets, notes.buckets],
    );
    const results = useMemo((): ChartResult[] => {
        const isMatch = (entry: ChartEntry) => isIncluded(entry.profile) && search.isMatch(entry);
        return queryCharts(search.candidateBuckets, { isMatch, sort, limit }).map((entry) => ({
            entry,
            noteExcerpt: search.getNoteExcerpt(entry),
        }));
    }, [search, isIncluded, sort, limit]);

    function loadNextPage() {
        if (results.length === limit) {
            // Doubling keeps the total work linear in the scrolled distance.
            setPaging({ criteria, limit: 2 * limit });
        }
    }

    const lastStatus = query === '' ? charts.status : notes.status;
    return { results, loadNextPage, isLoading: lastStatus === 'loading' || lastStatus === 'partial' };
}
