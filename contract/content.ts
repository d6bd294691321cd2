import { z } from 'zod';
import { idSchema, timestampSchema } from './common';

export const contentTypeSchema = z.enum(['post', 'comment']);
export type ContentType = z.infer<typeof contentTypeSchema>;

/** Only moderators receive `hidden` content. `deleted` content has the body "Deleted" and no author. */
export const contentStatusSchema = z.enum(['visible', 'hidden', 'deleted']);
export type ContentStatus = z.infer<typeof contentStatusSchema>;

/** The fields that posts and comments share. */
export const contentSchema = z.object({
    id: idSchema,
    authorId: idSchema.nullable(),
    authorNickname: z.string().nullable(),
    body: z.string(),
    status: contentStatusSchema,
    createdAt: timestampSchema,
    editedAt: timestampSchema.nullable(),
});
