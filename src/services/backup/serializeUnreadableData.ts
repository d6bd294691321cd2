import type { ChartNote } from '@/types/chartNote';
import type { ChartProfile } from '@/types/chartProfile';
import { CHART_BUCKETS, NOTE_BUCKETS } from '../library/bucketFormats';
import { type BucketList, hasUnreadableData, listRecords } from '../storage/bucketList';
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
    const chartIds = new Set(listRecords(chartBuckets).map((profile) => profile.id));
    const notesWithoutChart = listRecords(noteBuckets).filter((note) => !chartIds.has(note.chartId));
    return JSON.stringify({ format: 'gidung-recovery', version: 1, buckets, notesWithoutChart }, null, 2);
}
