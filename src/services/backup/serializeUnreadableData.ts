import type { ChartNote } from '@/types/chartNote';
import type { ChartProfile } from '@/types/chartProfile';
import { CHART_BUCKETS, NOTE_BUCKETS } from '../library/bucketFormats';
import { listOrphanedNotes } from '../library/noteIndex';
import { type BucketList, hasUnreadableData } from '../storage/bucketList';
import { getBucketKey } from '../storage/buckets';
import type { KeyValueStorage } from '../storage/KeyValueStorage';

/** What a backup omits: the stored text of each bucket with unreadable data, and the notes of unreadable charts. */
export async function serializeUnreadableData(
    storage: KeyValueStorage,
    chartBuckets: BucketList<ChartProfile>,
    noteBuckets: BucketList<ChartNote>,
): Promise<string> {
    const keys = [
        ...chartBuckets.filter(hasUnreadableData).map(({ index }) => getBucketKey(CHART_BUCKETS, index)),
        ...noteBuckets.filter(hasUnreadableData).map(({ index }) => getBucketKey(NOTE_BUCKETS, index)),
    ];
    const buckets: Record<string, string | null> = {};
    for (const key of keys) {
        buckets[key] = await storage.getItem(key).catch(() => null);
    }
    const notesWithoutChart = listOrphanedNotes(noteBuckets, chartBuckets);
    return JSON.stringify({ format: 'gidung-recovery', version: 1, buckets, notesWithoutChart }, null, 2);
}
