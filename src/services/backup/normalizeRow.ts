// Rewrites the spellings of other tools to the stored ones. Any other value passes through for the schema to reject.

import { parseISO } from 'date-fns/parseISO';

export type Row = Record<string, unknown>;

const TIME_PATTERN = /^(\d\d?):(\d\d)(:[0-5]\d(\.\d+)?)?$/;
const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\d([T ]\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d(:?\d\d)?)?)?$/;
const STORED_TIMESTAMP_PATTERN = /T\d\d:\d\d:\d\d\.\d{3}Z$/;

export function isRow(value: unknown): value is Row {
    return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function omitBlank(value: unknown): unknown {
    return value === null || value === '' ? undefined : value;
}

function normalizeTime(value: unknown): unknown {
    const match = typeof value === 'string' && TIME_PATTERN.exec(value);
    return match ? `${match[1].padStart(2, '0')}:${match[2]}` : value;
}

function normalizeTimestamp(value: unknown): unknown {
    if (typeof value !== 'string' || STORED_TIMESTAMP_PATTERN.test(value) || !TIMESTAMP_PATTERN.test(value)) {
        return value;
    }
    const date = parseISO(value);
    return Number.isNaN(date.getTime()) ? value : date.toISOString();
}

function normalizeId(value: unknown): unknown {
    return typeof value === 'string' ? value.toLowerCase() : value;
}

export function normalizeNoteRow(row: Row, chartId: string): Row {
    return {
        id: normalizeId(row.id),
        chartId,
        date: row.date,
        text: row.text,
        createdAt: normalizeTimestamp(row.createdAt),
        updatedAt: normalizeTimestamp(row.updatedAt),
    };
}

export function normalizeChartRow(row: Row): Row {
    return {
        ...row,
        id: normalizeId(row.id),
        createdAt: normalizeTimestamp(row.createdAt),
        updatedAt: normalizeTimestamp(row.updatedAt),
        // Many serializers omit a null field.
        birthTime: normalizeTime(omitBlank(row.birthTime) ?? null),
        timeZone: omitBlank(row.timeZone),
        secondOccurrence: omitBlank(row.secondOccurrence),
        placeId: omitBlank(row.placeId),
        group: omitBlank(row.group),
        favourite: omitBlank(row.favourite),
    };
}
