import { computePillars } from '@/engine';
import { CHART_BUCKETS } from '@/services/library/bucketFormats';
import { type ChartEntry, getChartIndex } from '@/services/library/chartIndex';
import { LibraryFullError, MAX_CHART_COUNT } from '@/services/library/limits';
import { listChartNotes } from '@/services/library/noteIndex';
import { queryCharts } from '@/services/library/queryCharts';
import { countRecords, findRecord, planRemoval, planUpsert } from '@/services/storage/bucketList';
import { type ChartProfile, chartProfileSchema } from '@/types/chartProfile';
import type { AppThunk } from './appStore';
import { createBucketSlice, getLoadedBuckets } from './createBucketSlice';
import { enqueueStorageTask } from './enqueueStorageTask';
import { loadNoteBuckets, removeNotes, removeOrphanedNotes } from './notesSlice';

const { slice, loadBuckets, commitBuckets } = createBucketSlice('charts', CHART_BUCKETS, getChartIndex);

export { slice as chartsSlice, commitBuckets as commitChartBuckets };

/** Reads the charts, then their notes. */
export function loadCharts(): AppThunk<Promise<void>> {
    return enqueueStorageTask(async (dispatch) => {
        await dispatch(loadBuckets());
        await dispatch(loadNoteBuckets());
        await dispatch(removeOrphanedNotes());
    });
}

function writeChart(profile: ChartProfile): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const buckets = getLoadedBuckets(getState().charts);
        if (!findRecord(buckets, profile.id) && countRecords(buckets) >= MAX_CHART_COUNT) {
            throw new LibraryFullError('charts');
        }
        await dispatch(commitBuckets(planUpsert(buckets, chartProfileSchema.parse(profile), CHART_BUCKETS.capacity)));
    };
}

/**
 * Creates the chart, or replaces the whole chart with the same id. The caller sets the id and the timestamps.
 * Rejects and leaves the state unchanged when the write fails, or with a `LibraryFullError` at the chart limit.
 */
export function saveChart(profile: ChartProfile): AppThunk<Promise<void>> {
    return enqueueStorageTask(writeChart(profile));
}

type ChartLabels = Pick<ChartProfile, 'group' | 'favourite'>;

/** Applies `labels` to the chart as it is when the write runs, so that an earlier queued change is not lost. */
export function setChartLabels(id: string, labels: ChartLabels): AppThunk<Promise<void>> {
    return enqueueStorageTask(async (dispatch, getState) => {
        const profile = findRecord(getState().charts.buckets, id);
        if (profile) {
            await dispatch(writeChart({ ...profile, ...labels, updatedAt: new Date().toISOString() }));
        }
    });
}

/** Deletes the chart before its notes, so that a rejection means that nothing was deleted. */
export function deleteChart(id: string): AppThunk<Promise<void>> {
    return enqueueStorageTask(async (dispatch, getState) => {
        const chartBuckets = getLoadedBuckets(getState().charts);
        const noteBuckets = getLoadedBuckets(getState().notes);
        const noteIds = listChartNotes(noteBuckets, id).map((note) => note.id);
        await dispatch(commitBuckets(planRemoval(chartBuckets, [id])));
        // After a failed write, `removeOrphanedNotes` tries again at the next start.
        await dispatch(removeNotes(noteIds)).catch(() => {});
    });
}

/** Resolves to another saved chart with the name and birth of `profile`, once every chart has been read. */
export function findDuplicateChart(profile: ChartProfile): AppThunk<Promise<ChartProfile | undefined>> {
    return enqueueStorageTask(async (_dispatch, getState) => {
        const { birthInstant } = computePillars(profile);
        const isMatch = (entry: ChartEntry) =>
            entry.sortKeys.birth === birthInstant &&
            entry.profile.name === profile.name &&
            entry.profile.id !== profile.id;
        return queryCharts(getState().charts.buckets, { isMatch, sort: 'recent', limit: 1 }).at(0)?.profile;
    });
}
