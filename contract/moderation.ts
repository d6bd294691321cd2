import { z } from 'zod';
import { idSchema, timestampSchema } from './common';
import { contentStatusSchema, contentTypeSchema } from './content';
import { createPageSchema, pageQuerySchema } from './paging';
import { REPORT_REASONS } from './reports';

/** `open` items await review. `hidden` items were hidden by a moderator, and can still be restored. */
const queueStateSchema = z.enum(['open', 'hidden']);
export type QueueState = z.infer<typeof queueStateSchema>;

const queueItemSchema = z.object({
    targetType: contentTypeSchema,
    targetId: idSchema,
    /** The post itself, or the post that the comment is on. */
    postId: idSchema,
    /** `null` for a comment. */
    title: z.string().nullable(),
    body: z.string(),
    status: contentStatusSchema,
    authorId: idSchema,
    authorNickname: z.string().nullable(),
    authorBanned: z.boolean(),
    reportCount: z.number(),
    reasonCounts: z.record(z.enum(REPORT_REASONS), z.number()),
    hiddenAutomatically: z.boolean(),
    queuedAt: timestampSchema,
});
export type QueueItem = z.infer<typeof queueItemSchema>;

/** `GET /moderation/reports` → `Page<QueueItem>`, newest first. `state` defaults to `open`. */
export const queueQuerySchema = pageQuerySchema.extend({ state: queueStateSchema.optional() });
export type QueueQuery = z.infer<typeof queueQuerySchema>;
export const queuePageSchema = createPageSchema(queueItemSchema);

/** `POST /moderation/:type/:id/hide` and `/restore` → 204. */
export const moderationParamsSchema = z.object({ type: contentTypeSchema, id: idSchema });

/** `POST /members/:id/ban` bans and `DELETE /members/:id/ban` lifts the ban → 204. */
const banSchema = z.object({
    memberId: idSchema,
    /** `null` once the member has deleted the account. The ban can still be lifted by `memberId`. */
    nickname: z.string().nullable(),
    createdAt: timestampSchema,
});
export type Ban = z.infer<typeof banSchema>;

/** `GET /moderation/bans?cursor=`, newest first. */
export const banPageSchema = createPageSchema(banSchema);
