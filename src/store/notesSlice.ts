import { NOTE_BUCKETS } from '@/services/library/bucketFormats';
import { estimateNoteBytes, LibraryFullError, MAX_TOTAL_NOTE_BYTES } from '@/services/library/limits';
import { getNoteIndex, listOrphanedNotes, sumNoteBytes } from '@/services/library/noteIndex';
import { findRecord, hasUnreadableData, planRemoval, planUpsert } from '@/services/storage/bucketList';
import { type ChartNote, chartNoteSchema } from '@/types/chartNote';
import type { AppThunk } from './appStore';
import { createBucketSlice, getLoadedBuckets } from './createBucketSlice';
import { enqueueStorageTask } from './enqueueStorageTask';

export const {
    slice: notesSlice,
    loadBuckets: loadNoteBuckets,
    commitBuckets: commitNoteBuckets,
} = createBucketSlice('notes', NOTE_BUCKETS, getNoteIndex);

/** Creates or replaces the note. Rejects when the write fails, or with a `LibraryFullError` at the size limit. */
export function saveNote(note: ChartNote): AppThunk<Promise<void>> {
    return enqueueStorageTask(async (dispatch, getState) => {
        const buckets = getLoadedBuckets(getState().notes);
        const nextNote = chartNoteSchema.parse(note);
        const previousNote = findRecord(buckets, note.id);
        const addedBytes = estimateNoteBytes([nextNote]) - estimateNoteBytes(previousNote ? [previousNote] : []);
        if (sumNoteBytes(buckets) + addedBytes > MAX_TOTAL_NOTE_BYTES) {
            throw new LibraryFullError('notes');
        }
        await dispatch(commitNoteBuckets(planUpsert(buckets, nextNote, NOTE_BUCKETS.capacity)));
    });
}

/** Must run inside a storage task. */
export function removeNotes(ids: string[]): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        await dispatch(commitNoteBuckets(planRemoval(getLoadedBuckets(getState().notes), ids)));
    };
}

export function deleteNote(id: string): AppThunk<Promise<void>> {
    return enqueueStorageTask(removeNotes([id]));
}

/**
 * Removes the notes that an interrupted import or delete left without a chart, unless some chart has not been read.
 * Must run inside a storage task. Never rejects: after a failed write, the next start tries again.
 */
export function removeOrphanedNotes(): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const { charts, notes } = getState();
        if (charts.status === 'loaded' && !charts.buckets.some(hasUnreadableData)) {
            const orphanIds = listOrphanedNotes(notes.buckets, charts.buckets).map((note) => note.id);
            await dispatch(removeNotes(orphanIds)).catch(() => {});
        }
    };
}
