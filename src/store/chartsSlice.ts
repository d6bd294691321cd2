import { computePillars } from '@/engine';
import { CHART_BUCKETS } from '@/services/library/bucketFormats';
import { LibraryFullError, MAX_CHART_COUNT } from '@/services/library/limits';
import { countRecords, findRecord, listRecords, planRemoval, planUpsert } from '@/services/storage/bucketList';
import { type ChartProfile, chartProfileSchema } from '@/types/chartProfile';
import type { AppThunk } from './appStore';
import { createBucketSlice, getLoadedBuckets } from './createBucketSlice';
import { enqueueStorageTask } from './enqueueStorageTask';

const { slice, loadBuckets, commitBuckets } = createBucketSlice('charts', CHART_BUCKETS);

export const chartsSlice = slice;

export function loadCharts(): AppThunk<Promise<void>> {
    return enqueueStorageTask(loadBuckets());
}

/**
 * Creates the chart, or replaces the whole chart with the same id. The caller sets the id and the timestamps.
 * Rejects and leaves the state unchanged when the write fails, or with a `LibraryFullError` at the chart limit.
 */
export function saveChart(profile: ChartProfile): AppThunk<Promise<void>> {
    return enqueueStorageTask(async (dispatch, getState) => {
        const buckets = getLoadedBuckets(getState().charts);
        if (!findRecord(buckets, profile.id) && countRecords(buckets) >= MAX_CHART_COUNT) {
            throw new LibraryFullError('charts');
        }
        await dispatch(commitBuckets(planUpsert(buckets, chartProfileSchema.parse(profile), CHART_BUCKETS.capacity)));
    });
}

/** Rejects when the write fails. */
export function deleteChart(id: string): AppThunk<Promise<void>> {
    return enqueueStorageTask(async (dispatch, getState) => {
        await dispatch(commitBuckets(planRemoval(getLoadedBuckets(getState().charts), [id])));
    });
}

/** Resolves to another saved chart with the name and birth of `profile`, once every chart has been read. */
export function findDuplicateChart(profile: ChartProfile): AppThunk<Promise<ChartProfile | undefined>> {
    return enqueueStorageTask(async (_dispatch, getState) =>
        listRecords(getState().charts.buckets).find(
            (other) =>
                other.name === profile.name &&
                other.id !== profile.id &&
                computePillars(other).birthInstant === computePillars(profile).birthInstant,
        ),
    );
}
