import { readBackupRows } from '@/services/backup/readBackupRows';
import { serializeBackup } from '@/services/backup/serializeBackup';
import { serializeUnreadableData } from '@/services/backup/serializeUnreadableData';
import { type InvalidRow, validateRows } from '@/services/backup/validateRows';
import { CHART_BUCKETS, NOTE_BUCKETS } from '@/services/library/bucketFormats';
import { estimateNoteBytes, LibraryFullError, MAX_CHART_COUNT, MAX_TOTAL_NOTE_BYTES } from '@/services/library/limits';
import { sumNoteBytes } from '@/services/library/noteIndex';
import { countRecords, listRecords, planAppend, selectNewRecords } from '@/services/storage/bucketList';
import type { AppThunk } from './appStore';
import { commitChartBuckets } from './chartsSlice';
import { getLoadedBuckets } from './createBucketSlice';
import { enqueueStorageTask } from './enqueueStorageTask';
import { commitNoteBuckets } from './notesSlice';

export interface ImportReport {
    addedCount: number;
    skippedCount: number;
    addedNoteCount: number;
    invalidRows: InvalidRow[];
}

export function createBackupText(): AppThunk<Promise<string>> {
    return enqueueStorageTask(async (_dispatch, getState) => {
        const { charts, notes } = getState();
        return serializeBackup(listRecords(getLoadedBuckets(charts)), listRecords(getLoadedBuckets(notes)), new Date());
    });
}

export function createRecoveryText(): AppThunk<Promise<string>> {
    return enqueueStorageTask((_dispatch, getState, { storage }) =>
        serializeUnreadableData(storage, getState().charts.buckets, getState().notes.buckets),
    );
}

/**
 * Adds the charts and notes whose ids are new. Notes are matched by their own ids, so repeating an interrupted import
 * completes it. A `BackupFileError` or a `LibraryFullError` is thrown before the first write.
 * `onProgress` receives a fraction from 0 to 1: the first half is validation, the second half is writing.
 */
export function importBackup(
    bytes: Uint8Array,
    onProgress: (fraction: number) => void,
): AppThunk<Promise<ImportReport>> {
    return enqueueStorageTask(async (dispatch, getState) => {
        const chartBuckets = getLoadedBuckets(getState().charts);
        const noteBuckets = getLoadedBuckets(getState().notes);
        const { profiles, notes, invalidRows } = await validateRows(readBackupRows(bytes), (fraction) =>
            onProgress(fraction / 2),
        );

        const newProfiles = selectNewRecords(chartBuckets, profiles);
        const newNotes = selectNewRecords(noteBuckets, notes);
        if (countRecords(chartBuckets) + newProfiles.length > MAX_CHART_COUNT) {
            throw new LibraryFullError('charts');
        }
        if (sumNoteBytes(noteBuckets) + estimateNoteBytes(newNotes) > MAX_TOTAL_NOTE_BYTES) {
            throw new LibraryFullError('notes');
        }

        const chartWrites = planAppend(chartBuckets, newProfiles, CHART_BUCKETS.capacity);
        const noteWrites = planAppend(noteBuckets, newNotes, NOTE_BUCKETS.capacity);
        let writeCount = 0;
        const reportWrite = () => onProgress((1 + ++writeCount / (chartWrites.length + noteWrites.length)) / 2);
        await dispatch(commitChartBuckets(chartWrites, reportWrite));
        await dispatch(commitNoteBuckets(noteWrites, reportWrite));

        return {
            addedCount: newProfiles.length,
            skippedCount: profiles.length - newProfiles.length,
            addedNoteCount: newNotes.length,
            invalidRows,
        };
    });
}
