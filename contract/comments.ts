import { z } from 'zod';
import { idSchema } from './common';
import { contentSchema } from './content';
import { TEXT_LENGTHS } from './limits';
import { createPageSchema } from './paging';
import { createTextSchema, normalizeMultilineText } from './text';

export const commentBodySchema = createTextSchema(TEXT_LENGTHS.commentBody, normalizeMultilineText);

export const commentSchema = contentSchema.extend({ postId: idSchema });
export type Comment = z.infer<typeof commentSchema>;

/** `POST /posts/:id/comments` → `Comment`. `id` makes it idempotent, as for posts. */
export const createCommentRequestSchema = z.strictObject({ id: idSchema.optional(), body: commentBodySchema });
export type CreateCommentRequest = z.infer<typeof createCommentRequestSchema>;

/** `PATCH /comments/:id` → `Comment`. `DELETE /comments/:id` returns the deleted comment. */
export const updateCommentRequestSchema = createCommentRequestSchema.omit({ id: true });

/** `GET /posts/:id/comments?cursor=`: oldest first, deleted ones included, without those of blocked members. */
export const commentPageSchema = createPageSchema(commentSchema);
