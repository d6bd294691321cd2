import { z } from 'zod';
import { idSchema, timestampSchema } from './common';
import { contentTypeSchema } from './content';

export const REPORT_REASONS = ['spam', 'abuse', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

/** `POST /reports` → `Report`. A member's repeated report returns their first. */
export const createReportRequestSchema = z.strictObject({
    targetType: contentTypeSchema,
    targetId: idSchema,
    reason: z.enum(REPORT_REASONS),
});
export type CreateReportRequest = z.infer<typeof createReportRequestSchema>;

export const reportSchema = z.object({
    ...createReportRequestSchema.shape,
    id: idSchema,
    reporterId: idSchema,
    state: z.enum(['open', 'resolved']),
    createdAt: timestampSchema,
});
export type Report = z.infer<typeof reportSchema>;
