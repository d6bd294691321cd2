import { readBackupRows } from '@/services/backup/readBackupRows';
import { selectImportedRecords } from '@/services/backup/selectImportedRecords';
import { serializeBackup } from '@/services/backup/serializeBackup';
import { serializeUnreadableData } from '@/services/backup/serializeUnreadableData';
import { type InvalidRow, type ValidatedRows, validateRows } from '@/services/backup/validateRows';
import { CHART_BUCKETS, NOTE_BUCKETS } from '@/services/library/bucketFormats';
import { listRecords, planAppend } from '@/services/storage/bucketList';
import type { AppThunk } from './appStore';
import { commitChartBuckets } from './chartsSlice';
import { getLoadedBuckets } from './createBucketSlice';
import { enqueueStorageTask } from './enqueueStorageTask';
import { commitNoteBuckets, removeOrphanedNotes } from './notesSlice';

export interface ImportReport {
    addedCount: number;
    skippedCount: number;
    addedNoteCount: number;
    invalidRows: InvalidRow[];
}

export function createBackupChunks(): AppThunk<Promise<Iterable<string>>> {
    return enqueueStorageTask(async (_dispatch, getState) => {
        const { charts, notes } = getState();
        return serializeBackup(listRecords(getLoadedBuckets(charts)), listRecords(getLoadedBuckets(notes)), new Date());
    });
}

export function createRecoveryChunks(): AppThunk<Promise<string[]>> {
    return enqueueStorageTask(async (_dispatch, getState, { storage }) => [
        await serializeUnreadableData(storage, getState().charts.buckets, getState().notes.buckets),
    ]);
}

function writeImport(
    { profiles, notes, invalidRows }: ValidatedRows,
    onProgress: (fraction: number) => void,
): AppThunk<Promise<ImportReport>> {
    return enqueueStorageTask(async (dispatch, getState) => {
        const chartBuckets = getLoadedBuckets(getState().charts);
        const noteBuckets = getLoadedBuckets(getState().notes);
        const { newProfiles, newNotes } = selectImportedRecords({ profiles, notes }, chartBuckets, noteBuckets);

        const chartWrites = planAppend(chartBuckets, newProfiles, CHART_BUCKETS.capacity);
        const noteWrites = planAppend(noteBuckets, newNotes, NOTE_BUCKETS.capacity);
        let writeCount = 0;
        function reportWrite() {
            writeCount += 1;
            onProgress(writeCount / (chartWrites.length + noteWrites.length));
        }
        try {
            // Notes first: a repeated import skips the charts that were written, so those must be complete.
            await dispatch(commitNoteBuckets(noteWrites, reportWrite));
            await dispatch(commitChartBuckets(chartWrites, reportWrite));
        } catch (error) {
            await dispatch(removeOrphanedNotes());
            throw error;
        }

        return {
            addedCount: newProfiles.length,
            skippedCount: profiles.length - newProfiles.length,
            addedNoteCount: newNotes.length,
            invalidRows,
        };
    });
}

/**
 * Adds the charts whose ids are new, with their notes. A `BackupFileError` or a `LibraryFullError` is thrown before
 * the first write. `onProgress` receives a fraction from 0 to 1: the first half is validation, the second is writing.
 */
export function importBackup(
    bytes: Uint8Array,
    onProgress: (fraction: number) => void,
): AppThunk<Promise<ImportReport>> {
    return async (dispatch) => {
        // Validation runs outside the storage queue, so that it does not delay a save.
        const rows = await validateRows(readBackupRows(bytes), (fraction) => onProgress(fraction / 2));
        return dispatch(writeImport(rows, (fraction) => onProgress((1 + fraction) / 2)));
    };
}
