import type { ChartNote } from '@/types/chartNote';
import type { ChartProfile } from '@/types/chartProfile';
import { estimateNoteBytes, LibraryFullError, MAX_CHART_COUNT, MAX_TOTAL_NOTE_BYTES } from '../library/limits';
import { sumNoteBytes } from '../library/noteIndex';
import { type BucketList, collectIds, countRecords, hasUnreadableData } from '../storage/bucketList';
import type { StoredRecord } from '../storage/buckets';

/** The `candidates` whose ids are neither stored nor used by an earlier candidate. */
function selectNewRecords<Item extends StoredRecord>(buckets: BucketList<Item>, candidates: Item[]): Item[] {
    const seenIds = collectIds(buckets);
    return candidates.filter(({ id }) => {
        const isNew = !seenIds.has(id);
        seenIds.add(id);
        return isNew;
    });
}

/** The records of `file` that an import adds. Throws a `LibraryFullError` when they would exceed a limit. */
export function selectImportedRecords(
    file: { profiles: ChartProfile[]; notes: ChartNote[] },
    chartBuckets: BucketList<ChartProfile>,
    noteBuckets: BucketList<ChartNote>,
) {
    const newProfiles = selectNewRecords(chartBuckets, file.profiles);
    const newChartIds = new Set(newProfiles.map(({ id }) => id));
    // A note that a saved chart lacks was deleted by the user, unless it may be among the unreadable ones.
    const hasUnreadableNotes = noteBuckets.some(hasUnreadableData);
    const newNotes = selectNewRecords(
        noteBuckets,
        file.notes.filter(({ chartId }) => hasUnreadableNotes || newChartIds.has(chartId)),
    );

    if (countRecords(chartBuckets) + newProfiles.length > MAX_CHART_COUNT) {
        throw new LibraryFullError('charts');
    }
    if (sumNoteBytes(noteBuckets) + estimateNoteBytes(newNotes) > MAX_TOTAL_NOTE_BYTES) {
        throw new LibraryFullError('notes');
    }
    return { newProfiles, newNotes };
}
