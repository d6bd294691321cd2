import { type ChartNote, storedChartNoteSchema } from '@/types/chartNote';
import { type ChartProfile, storedChartProfileSchema } from '@/types/chartProfile';
import type { BucketFormat } from '../storage/buckets';

export const CHART_BUCKETS: BucketFormat<ChartProfile> = {
    keyPrefix: 'charts/',
    capacity: 200,
    schema: storedChartProfileSchema,
};

export const NOTE_BUCKETS: BucketFormat<ChartNote> = {
    keyPrefix: 'notes/',
    capacity: 100,
    schema: storedChartNoteSchema,
};
