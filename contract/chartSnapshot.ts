import { z } from 'zod';
import { TEXT_LENGTHS } from './limits';
import { createTextSchema, normalizeSingleLineText } from './text';

const pillarSchema = z
    .strictObject({ stem: z.int().min(0).max(9), branch: z.int().min(0).max(11) })
    .refine((pillar) => pillar.stem % 2 === pillar.branch % 2, 'stem and branch must have the same polarity');

/** Strict at every level, so that no birth date, time, place or chart id can be attached to a post. */
export const chartSnapshotSchema = z.strictObject({
    pillars: z.strictObject({
        year: pillarSchema,
        month: pillarSchema,
        day: pillarSchema,
        hour: pillarSchema.nullable(),
    }),
    gender: z.enum(['male', 'female']),
    name: createTextSchema(TEXT_LENGTHS.chartName, normalizeSingleLineText).optional(),
});
export type ChartSnapshot = z.infer<typeof chartSnapshotSchema>;
