import type { ChartProfile } from '@/types/chartProfile';
import type { ChartSort } from '@/types/settings';
import type { BucketList } from '../storage/bucketList';
import { type ChartEntry, getChartIndex } from './chartIndex';

interface ChartQuery {
    isMatch: (entry: ChartEntry) => boolean;
    sort: ChartSort;
    limit: number;
}

/** Whether `entry` sorts before `other`, which is from a newer bucket. */
type EntryOrder = (entry: ChartEntry, other: ChartEntry) => boolean;

/** Merges two sorted lists and keeps the first `limit` entries. `first` wins ties. */
function mergeEntries(first: ChartEntry[], second: ChartEntry[], isBefore: EntryOrder, limit: number): ChartEntry[] {
    const merged: ChartEntry[] = [];
    let firstIndex = 0;
    let secondIndex = 0;
    while (firstIndex < first.length && secondIndex < second.length) {
        merged.push(isBefore(second[secondIndex], first[firstIndex]) ? second[secondIndex++] : first[firstIndex++]);
    }
    return merged.concat(first.slice(firstIndex), second.slice(secondIndex)).slice(0, limit);
}

/**
 * The first `limit` matches in `sort` order. Each bucket is already sorted, so its scan ends at the first entry that
 * could not enter the result.
 */
export function queryCharts(buckets: BucketList<ChartProfile>, { isMatch, sort, limit }: ChartQuery): ChartEntry[] {
    const isBefore: EntryOrder = (entry, other) => sort !== 'recent' && entry.sortKeys[sort] < other.sortKeys[sort];

    let results: ChartEntry[] = [];
    for (const bucket of buckets) {
        const lastResult = results.at(limit - 1);
        const matches: ChartEntry[] = [];
        for (const entry of getChartIndex(bucket).entries[sort]) {
            if (matches.length === limit || (lastResult && !isBefore(entry, lastResult))) {
                break;
            }
            if (isMatch(entry)) {
                matches.push(entry);
            }
        }
        results = mergeEntries(results, matches, isBefore, limit);
    }
    return results;
}
