// Pure operations on a list of buckets, newest first. Each `plan…` function returns only the buckets to write.

import { type Bucket, createEmptyBucket, type StoredRecord } from './buckets';

export type BucketList<Item extends StoredRecord> = readonly Bucket<Item>[];

export function findRecord<Item extends StoredRecord>(buckets: BucketList<Item>, id: string): Item | undefined {
    return buckets.find((bucket) => bucket.records.has(id))?.records.get(id);
}

/** Iterates over the smaller of `bucket` and `ids`. */
export function hasAnyRecord({ records }: Bucket<StoredRecord>, ids: ReadonlySet<string>): boolean {
    const [smaller, larger] = ids.size < records.size ? [ids, records] : [records, ids];
    for (const id of smaller.keys()) {
        if (larger.has(id)) {
            return true;
        }
    }
    return false;
}

export function collectIds(buckets: BucketList<StoredRecord>): Set<string> {
    const ids = new Set<string>();
    buckets.forEach((bucket) => bucket.records.forEach((record) => ids.add(record.id)));
    return ids;
}

export function countRecords(buckets: BucketList<StoredRecord>): number {
    return buckets.reduce((count, bucket) => count + bucket.records.size, 0);
}

/** Oldest first. */
export function listRecords<Item extends StoredRecord>(buckets: BucketList<Item>): Item[] {
    return [...buckets].reverse().flatMap((bucket) => [...bucket.records.values()]);
}

/** Fills the newest bucket, then opens new ones. Returns them oldest first. */
export function planAppend<Item extends StoredRecord>(
    buckets: BucketList<Item>,
    newRecords: readonly Item[],
    capacity: number,
): Bucket<Item>[] {
    const changedBuckets: Bucket<Item>[] = [];
    let bucket = buckets.at(0) ?? createEmptyBucket<Item>(0);
    let offset = 0;
    while (offset < newRecords.length) {
        const freeCount = capacity - bucket.records.size - bucket.unreadableRecords.length;
        if (bucket.isReadable && freeCount > 0) {
            const records = new Map(bucket.records);
            newRecords.slice(offset, offset + freeCount).forEach((record) => records.set(record.id, record));
            changedBuckets.push({ ...bucket, records });
            offset += freeCount;
        }
        bucket = createEmptyBucket(bucket.index + 1);
    }
    return changedBuckets;
}

/** Replaces the record with the same id where it is, or appends `record`. */
export function planUpsert<Item extends StoredRecord>(
    buckets: BucketList<Item>,
    record: Item,
    capacity: number,
): Bucket<Item>[] {
    const bucket = buckets.find(({ records }) => records.has(record.id));
    return bucket
        ? [{ ...bucket, records: new Map(bucket.records).set(record.id, record) }]
        : planAppend(buckets, [record], capacity);
}

function omitRecords<Item extends StoredRecord>(bucket: Bucket<Item>, ids: ReadonlySet<string>): Bucket<Item> {
    return { ...bucket, records: new Map([...bucket.records].filter(([id]) => !ids.has(id))) };
}

export function planRemoval<Item extends StoredRecord>(
    buckets: BucketList<Item>,
    ids: readonly string[],
): Bucket<Item>[] {
    const idSet = new Set(ids);
    return buckets.filter((bucket) => hasAnyRecord(bucket, idSet)).map((bucket) => omitRecords(bucket, idSet));
}

/**
 * Keeps the last updated of the records that share an id. An import creates such copies while the bucket of the
 * original cannot be read. A bucket that loses no record is returned by reference.
 */
export function omitOutdatedCopies<Item extends StoredRecord>(buckets: BucketList<Item>): Bucket<Item>[] {
    const latestById = new Map<string, Item>();
    for (const record of listRecords(buckets)) {
        const latest = latestById.get(record.id);
        if (!latest || Date.parse(record.updatedAt) > Date.parse(latest.updatedAt)) {
            latestById.set(record.id, record);
        }
    }
    return buckets.map((bucket) => {
        const outdatedIds = [...bucket.records.keys()].filter((id) => bucket.records.get(id) !== latestById.get(id));
        return outdatedIds.length > 0 ? omitRecords(bucket, new Set(outdatedIds)) : bucket;
    });
}

export function hasUnreadableData(bucket: Bucket<StoredRecord>): boolean {
    return !bucket.isReadable || bucket.unreadableRecords.length > 0;
}
