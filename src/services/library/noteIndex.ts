import { weakMapMemoize } from '@reduxjs/toolkit';
import type { ChartNote } from '@/types/chartNote';
import type { BucketList } from '../storage/bucketList';
import type { Bucket } from '../storage/buckets';
import { compareKeys } from './chartIndex';
import { estimateNoteBytes } from './limits';

export function groupByChart<Item extends { chartId: string }>(items: readonly Item[]): Map<string, Item[]> {
    const itemsByChartId = new Map<string, Item[]>();
    for (const item of items) {
        const chartItems = itemsByChartId.get(item.chartId);
        if (chartItems) {
            chartItems.push(item);
        } else {
            itemsByChartId.set(item.chartId, [item]);
        }
    }
    return itemsByChartId;
}

export const getNoteIndex = weakMapMemoize((bucket: Bucket<ChartNote>) => {
    const notes = [...bucket.records.values()];
    return {
        entries: notes.map((note) => ({ chartId: note.chartId, note, lowerCaseText: note.text.toLowerCase() })),
        notesByChartId: groupByChart(notes),
        byteCount: estimateNoteBytes(notes),
    };
});

/** Latest date first. */
export function listChartNotes(buckets: BucketList<ChartNote>, chartId: string): ChartNote[] {
    return buckets
        .flatMap((bucket) => getNoteIndex(bucket).notesByChartId.get(chartId) ?? [])
        .sort((first, second) => compareKeys(second.date + second.createdAt, first.date + first.createdAt));
}

export function sumNoteBytes(buckets: BucketList<ChartNote>): number {
    return buckets.reduce((sum, bucket) => sum + getNoteIndex(bucket).byteCount, 0);
}

/** Built by the first search after a change to the notes, so that saving a note does not index them all. */
export const getNoteEntriesByChart = weakMapMemoize((buckets: BucketList<ChartNote>) =>
    groupByChart(buckets.flatMap((bucket) => getNoteIndex(bucket).entries)),
);
