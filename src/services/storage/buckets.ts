import { z } from 'zod';
import type { KeyValueStorage } from './KeyValueStorage';
import { tryParseJson } from './storedValue';

const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), records: z.array(z.unknown()) });

export interface StoredRecord {
    id: string;
    /** ISO 8601. */
    updatedAt: string;
}

export interface BucketFormat<Item extends StoredRecord> {
    keyPrefix: string;
    /** Records per bucket. Android cannot read a row of more than about 2 MB. */
    capacity: number;
    schema: z.ZodType<Item>;
}

/** The content of one storage key. Immutable: a change makes a new bucket. */
export interface Bucket<Item extends StoredRecord> {
    index: number;
    /** False when the read failed or the value is not in this format. Such a bucket is never written. */
    isReadable: boolean;
    /** By id, oldest first. */
    records: ReadonlyMap<string, Item>;
    /** Written back unchanged with every change to the bucket. */
    unreadableRecords: readonly unknown[];
}

export function createEmptyBucket<Item extends StoredRecord>(index: number): Bucket<Item> {
    return { index, isReadable: true, records: new Map(), unreadableRecords: [] };
}

export function getBucketKey(format: BucketFormat<StoredRecord>, index: number): string {
    return `${format.keyPrefix}${index}`;
}

/** Newest first. */
export async function listBucketIndexes(
    storage: KeyValueStorage,
    format: BucketFormat<StoredRecord>,
): Promise<number[]> {
    const keys = await storage.getAllKeys();
    return keys
        .filter((key) => key.startsWith(format.keyPrefix))
        .map((key) => Number(key.slice(format.keyPrefix.length)))
        .filter(Number.isInteger)
        .sort((first, second) => second - first);
}

/** Never rejects. */
export async function readBucket<Item extends StoredRecord>(
    storage: KeyValueStorage,
    format: BucketFormat<Item>,
    index: number,
): Promise<Bucket<Item>> {
    const text = await storage.getItem(getBucketKey(format, index)).catch(() => null);
    const envelope = envelopeSchema.safeParse(text === null ? undefined : tryParseJson(text));
    if (!envelope.success) {
        return { ...createEmptyBucket(index), isReadable: false };
    }

    const records = new Map<string, Item>();
    const unreadableRecords: unknown[] = [];
    for (const value of envelope.data.records) {
        const result = format.schema.safeParse(value);
        if (result.success && !records.has(result.data.id)) {
            records.set(result.data.id, result.data);
        } else {
            unreadableRecords.push(value);
        }
    }
    return { index, isReadable: true, records, unreadableRecords };
}

export function serializeBucket(bucket: Bucket<StoredRecord>): string {
    return JSON.stringify({
        version: FORMAT_VERSION,
        records: [...bucket.records.values(), ...bucket.unreadableRecords],
    });
}

export function writeBucket(
    storage: KeyValueStorage,
    format: BucketFormat<StoredRecord>,
    bucket: Bucket<StoredRecord>,
): Promise<void> {
    const key = getBucketKey(format, bucket.index);
    const isEmpty = bucket.records.size === 0 && bucket.unreadableRecords.length === 0;
    return isEmpty ? storage.removeItem(key) : storage.setItem(key, serializeBucket(bucket));
}
