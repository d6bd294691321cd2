import { findRecord } from '@/services/storage/bucketList';
import type { ChartProfile } from '@/types/chartProfile';
import { useAppSelector } from './useAppStore';

/** The saved chart with `id`; `undefined` when there is none or it has not been read yet. See `SavedChartGate`. */
export function useChartProfile(id: string | undefined): ChartProfile | undefined {
    return useAppSelector((state) => (id === undefined ? undefined : findRecord(state.charts.buckets, id)));
}
