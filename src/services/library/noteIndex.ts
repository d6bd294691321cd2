import { weakMapMemoize } from '@reduxjs/toolkit';
import type { ChartNote } from '@/types/chartNote';
import type { ChartProfile } from '@/types/chartProfile';
import { type BucketList, collectIds, listRecords } from '../storage/bucketList';
import type { Bucket } from '../storage/buckets';
import { compareKeys } from './chartIndex';
import { estimateNoteBytes } from './limits';

/** No search term has a line break, so none matches across two notes. */
const NOTE_SEPARATOR = '\n';

export function groupByChart(notes: readonly ChartNote[]): Map<string, ChartNote[]> {
    const notesByChartId = new Map<string, ChartNote[]>();
    for (const note of notes) {
        const chartNotes = notesByChartId.get(note.chartId);
        if (chartNotes) {
            chartNotes.push(note);
        } else {
            notesByChartId.set(note.chartId, [note]);
        }
    }
    return notesByChartId;
}

export const getNoteIndex = weakMapMemoize((bucket: Bucket<ChartNote>) => {
    const notes = [...bucket.records.values()];
    const lowerCaseTexts = notes.map((note) => note.text.toLowerCase() + NOTE_SEPARATOR);
    let endOffset = 0;
    const spans = notes.map(({ chartId }, index) => {
        endOffset += lowerCaseTexts[index].length;
        return { chartId, endOffset };
    });
    return {
        /** Every note of the bucket in one string. `spans` says where each ends. */
        lowerCaseText: lowerCaseTexts.join(''),
        spans,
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

/** The ids of the charts with a note that contains `lowerCaseQuery`, which must not be empty. */
export function searchNotes(buckets: BucketList<ChartNote>, lowerCaseQuery: string): Set<string> {
    const chartIds = new Set<string>();
    for (const bucket of buckets) {
        const { lowerCaseText, spans } = getNoteIndex(bucket);
        let spanIndex = 0;
        let matchOffset = lowerCaseText.indexOf(lowerCaseQuery);
        while (matchOffset !== -1) {
            while (spans[spanIndex].endOffset <= matchOffset) {
                spanIndex++;
            }
            chartIds.add(spans[spanIndex].chartId);
            matchOffset = lowerCaseText.indexOf(lowerCaseQuery, spans[spanIndex].endOffset);
        }
    }
    return chartIds;
}

/** The notes whose chart is not among the records of `chartBuckets`. */
export function listOrphanedNotes(
    noteBuckets: BucketList<ChartNote>,
    chartBuckets: BucketList<ChartProfile>,
): ChartNote[] {
    const chartIds = collectIds(chartBuckets);
    return listRecords(noteBuckets).filter((note) => !chartIds.has(note.chartId));
}
