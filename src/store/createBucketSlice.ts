import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { type BucketList, countRecords, omitOutdatedCopies } from '@/services/storage/bucketList';
import {
    type Bucket,
    type BucketFormat,
    type StoredRecord,
    listBucketIndexes,
    readBucket,
    writeBucket,
} from '@/services/storage/buckets';
import type { AppThunk } from './appStore';

/** Enough records to fill a tablet's screen. */
const FIRST_PAGE_SIZE = 30;

export interface BucketState<Item extends StoredRecord> {
    /** `partial`: the newest records are available and the rest are still being read. */
    status: 'loading' | 'partial' | 'loaded' | 'failed';
    buckets: BucketList<Item>;
}

/** Immer does not traverse a frozen value, which keeps a reducer's cost independent of the record count. */
function createState<Item extends StoredRecord>(
    status: BucketState<Item>['status'],
    buckets: BucketList<Item>,
): BucketState<Item> {
    return { status, buckets: Object.freeze([...buckets]) };
}

/** Throws unless every bucket has been read: a write planned from part of the list could overwrite the rest. */
export function getLoadedBuckets<Item extends StoredRecord>({ status, buckets }: BucketState<Item>): BucketList<Item> {
    if (status !== 'loaded') {
        throw new Error(`Expected the status "loaded", got "${status}"`);
    }
    return buckets;
}

/**
 * Mirrors the buckets of `format` in the state. `buildIndex` is called for each bucket as it is read or written,
 * which spreads the cost of indexing over many short tasks.
 */
export function createBucketSlice<Name extends string, Item extends StoredRecord>(
    name: Name,
    format: BucketFormat<Item>,
    buildIndex: (bucket: Bucket<Item>) => unknown,
) {
    const slice = createSlice({
        name,
        initialState: createState<Item>('loading', []),
        reducers: {
            setState: (_state, action: PayloadAction<BucketState<Item>>) => action.payload,
            upsertBuckets(state, { payload: changedBuckets }: PayloadAction<BucketList<Item>>) {
                const { status, buckets } = original<object>(state) as BucketState<Item>;
                const bucketByIndex = new Map([...buckets, ...changedBuckets].map((bucket) => [bucket.index, bucket]));
                return createState(
                    status,
                    [...bucketByIndex.values()].sort((first, second) => second.index - first.index),
                );
            },
        },
    });
    const { setState, upsertBuckets } = slice.actions;

    function loadBuckets(): AppThunk<Promise<void>> {
        return async (dispatch, _getState, { storage }) => {
            const indexes = await listBucketIndexes(storage, format).catch(() => null);
            if (indexes === null) {
                dispatch(setState(createState('failed', [])));
                return;
            }

            const buckets: Bucket<Item>[] = [];
            let isFirstPageShown = false;
            for (const index of indexes) {
                if (!isFirstPageShown && countRecords(buckets) >= FIRST_PAGE_SIZE) {
                    dispatch(setState(createState('partial', omitOutdatedCopies(buckets))));
                    isFirstPageShown = true;
                }
                // One native read at a time: each returns to the event loop, so the screen stays responsive.
                const bucket = await readBucket(storage, format, index);
                buildIndex(bucket);
                buckets.push(bucket);
            }

            const currentBuckets = omitOutdatedCopies(buckets);
            dispatch(setState(createState('loaded', currentBuckets)));
            // A stored copy would reappear once its record is deleted. After a failed write, the next start tries again.
            await dispatch(commitBuckets(currentBuckets.filter((bucket) => !buckets.includes(bucket)))).catch(() => {});
        };
    }

    /** Rejects at the first failed write. Only the buckets that were written enter the state. */
    function commitBuckets(changedBuckets: BucketList<Item>, onBucketWritten?: () => void): AppThunk<Promise<void>> {
        return async (dispatch, _getState, { storage }) => {
            const writtenBuckets: Bucket<Item>[] = [];
            try {
                for (const bucket of changedBuckets) {
                    await writeBucket(storage, format, bucket);
                    writtenBuckets.push(bucket);
                    buildIndex(bucket);
                    onBucketWritten?.();
                }
            } finally {
                if (writtenBuckets.length > 0) {
                    dispatch(upsertBuckets(writtenBuckets));
                }
            }
        };
    }

    return { slice, loadBuckets, commitBuckets };
}
