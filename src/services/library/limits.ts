// A library at the chart and note limits exports to less than MAX_FILE_BYTES, so every export can be imported.

import type { ChartNote } from '@/types/chartNote';

export const BYTES_PER_MEGABYTE = 1_000_000;

export const MAX_CHART_COUNT = 25_000;
export const MAX_TOTAL_NOTE_BYTES = 30 * BYTES_PER_MEGABYTE;
export const MAX_FILE_BYTES = 60 * BYTES_PER_MEGABYTE;

const NOTE_METADATA_BYTES = 220;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/** An upper bound on the size of `notes` as UTF-8 JSON. */
export function estimateNoteBytes(notes: readonly ChartNote[]): number {
    return notes.reduce((sum, note) => sum + NOTE_METADATA_BYTES + MAX_UTF8_BYTES_PER_CODE_UNIT * note.text.length, 0);
}

/** A write was refused because it would exceed `MAX_CHART_COUNT` or `MAX_TOTAL_NOTE_BYTES`. */
export class LibraryFullError extends Error {
    readonly limit: 'charts' | 'notes';

    constructor(limit: 'charts' | 'notes') {
        super(`The write would exceed the limit on ${limit}`);
        this.name = 'LibraryFullError';
        this.limit = limit;
    }
}
