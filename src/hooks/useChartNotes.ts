import { useMemo } from 'react';
import { listChartNotes } from '@/services/library/noteIndex';
import type { ChartNote } from '@/types/chartNote';
import { useAppSelector } from './useAppStore';

/** The notes of a chart that have been read so far, latest date first. */
export function useChartNotes(chartId: string): ChartNote[] {
    const buckets = useAppSelector((state) => state.notes.buckets);
    return useMemo(() => listChartNotes(buckets, chartId), [buckets, chartId]);
}
