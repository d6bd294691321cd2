import { normalizeMultilineText } from '@contract/text';
import { z } from 'zod';
import { createSavedTextSchema } from './savedText';

export const NOTE_LENGTH = { min: 1, max: 2000 };

const baseSchema = z.object({
    id: z.guid(),
    chartId: z.guid(),
    /** The day that the note is about, as `YYYY-MM-DD`. */
    date: z.iso.date(),
    text: z.string().min(1),
    createdAt: z.iso.datetime(),
    updatedAt: z.iso.datetime(),
});

/** Checks a record on read. */
export const storedChartNoteSchema = z.compile(baseSchema);

/** Checks and normalises a note on write. */
export const chartNoteSchema = z.compile(
    baseSchema.extend({ text: createSavedTextSchema(NOTE_LENGTH, normalizeMultilineText) }),
);

export type ChartNote = z.infer<typeof storedChartNoteSchema>;
