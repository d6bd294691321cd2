import { weakMapMemoize } from '@reduxjs/toolkit';
import type { ChartNote } from '@/types/chartNote';
import type { BucketList } from '../storage/bucketList';
import type { Bucket } from '../storage/buckets';
import { compareKeys } from './chartIndex';
import { estimateNoteBytes } from './limits';

export function groupNotesByChart(notes: readonly ChartNote[]): Map<string, ChartNote[]> {
    const notesByChartId = new Map<string, ChartNote[]>();
    for (const note of notes) {
        const chartNotes = notesByChartId.get(note.chartId) ?? [];
        chartNotes.push(note);
        notesByChartId.set(note.chartId, chartNotes);
    }
    return notesByChartId;
}

export const getNoteIndex = weakMapMemoize((bucket: Bucket<ChartNote>) => {
    const notes = [...bucket.records.values()];
    return {
        entries: notes.map((note) => ({ note, lowerCaseText: note.text.toLowerCase() })),
        notesByChartId: groupNotesByChart(notes),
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

/** By chart id, one note that contains `lowerCaseQuery`. */
export function findMatchingNotes(buckets: BucketList<ChartNote>, lowerCaseQuery: string): Map<string, ChartNote> {
    const noteByChartId = new Map<string, ChartNote>();
    for (const bucket of buckets) {
        for (const { note, lowerCaseText } of getNoteIndex(bucket).entries) {
            if (lowerCaseText.includes(lowerCaseQuery)) {
                noteByChartId.set(note.chartId, note);
            }
        }
    }
    return noteByChartId;
}
