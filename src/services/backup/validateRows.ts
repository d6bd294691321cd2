import type { z } from 'zod';
import type { InputError } from '@/engine';
import { type ChartNote, chartNoteSchema } from '@/types/chartNote';
import { type ChartProfile, chartProfileSchema, NAME_LENGTH } from '@/types/chartProfile';
import { isRow, normalizeChartRow, normalizeNoteRow, type Row } from './normalizeRow';

const ROWS_PER_TASK = 500;

type FieldName = keyof ChartProfile | Exclude<keyof ChartNote, 'chartId'> | 'notes';

export type RowProblem =
    | { type: 'notObject' }
    | { type: 'missing' | 'invalid' | 'garbled'; field: FieldName }
    | { type: 'birth'; inputError: InputError };

/** A chart that cannot be imported. `rowNumber` and `noteNumber` count from 1. */
export interface InvalidRow {
    rowNumber: number;
    /** Set when `problems` are those of the chart's first invalid note. */
    noteNumber?: number;
    name?: string;
    problems: RowProblem[];
}

export interface ValidatedRows {
    profiles: ChartProfile[];
    notes: ChartNote[];
    invalidRows: InvalidRow[];
}

function toProblem(issue: z.core.$ZodIssue, row: Row): RowProblem {
    const field = issue.path[0] as FieldName;
    if (issue.code === 'custom') {
        return { type: 'birth', inputError: issue.params?.inputError };
    }
    if (issue.code === 'invalid_format' && issue.format === 'text') {
        return { type: 'garbled', field };
    }
    return { type: row[field] === undefined ? 'missing' : 'invalid', field };
}

function parseRecord<Item>(
    value: unknown,
    schema: z.ZodType<Item>,
    normalize: (row: Row) => Row,
): { record?: Item; problems: RowProblem[] } {
    if (!isRow(value)) {
        return { problems: [{ type: 'notObject' }] };
    }
    const { data, error } = schema.safeParse(normalize(value));
    return { record: data, problems: error?.issues.map((issue) => toProblem(issue, value)) ?? [] };
}

/**
 * Appends one row to `output`. An invalid note makes its whole row invalid: once a chart is saved, importing the
 * corrected file would skip it.
 */
function validateRow(value: unknown, rowNumber: number, output: ValidatedRows): void {
    const row = isRow(value) ? value : {};

    function rejectRow(problems: RowProblem[], noteNumber?: number) {
        const name = typeof row.name === 'string' ? row.name.trim().slice(0, NAME_LENGTH.max) : undefined;
        output.invalidRows.push({ rowNumber, noteNumber, name, problems });
    }

    const { record: profile, problems } = parseRecord(value, chartProfileSchema, normalizeChartRow);
    if (!profile) {
        return rejectRow(problems);
    }
    const noteValues = row.notes || [];
    if (!Array.isArray(noteValues)) {
        return rejectRow([{ type: 'invalid', field: 'notes' }]);
    }

    const notes: ChartNote[] = [];
    for (const noteValue of noteValues) {
        const note = parseRecord(noteValue, chartNoteSchema, (noteRow) => normalizeNoteRow(noteRow, profile.id));
        if (!note.record) {
            return rejectRow(note.problems, notes.length + 1);
        }
        notes.push(note.record);
    }
    output.profiles.push(profile);
    notes.forEach((note) => output.notes.push(note));
}

/** Yields to the event loop between batches. `onProgress` receives the validated fraction, from 0 to 1. */
export async function validateRows(rows: unknown[], onProgress: (fraction: number) => void): Promise<ValidatedRows> {
    const output: ValidatedRows = { profiles: [], notes: [], invalidRows: [] };
    for (let rowNumber = 1; rowNumber <= rows.length; rowNumber++) {
        validateRow(rows[rowNumber - 1], rowNumber, output);
        if (rowNumber % ROWS_PER_TASK === 0) {
            onProgress(rowNumber / rows.length);
            await new Promise((resolve) => setTimeout(resolve));
        }
    }
    return output;
}
