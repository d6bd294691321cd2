import { chartSnapshotSchema } from '@contract/chartSnapshot';
import { z } from 'zod';

/** Text is stored as typed. The limits in contract/ apply when it is sent. */
export const postDraftSchema = z.object({
    /** The id of the post that the draft edits or will become. */
    id: z.string(),
    title: z.string(),
    body: z.string(),
    tags: z.string(),
    chart: chartSnapshotSchema.extend({ name: z.string().optional() }).nullable(),
    isNameShared: z.boolean(),
    /** A request was sent, so the post may exist even though no response arrived. */
    wasSent: z.boolean(),
});
export type PostDraft = z.infer<typeof postDraftSchema>;

const commentDraftSchema = z.object({ id: z.string(), body: z.string() });
export type CommentDraft = z.infer<typeof commentDraftSchema>;

/** The comment box of one post. An edit is held apart, so that it does not replace an unsent comment. */
export const commentDraftsSchema = z.object({
    newComment: commentDraftSchema.nullable(),
    editedComment: commentDraftSchema.nullable(),
});
export type CommentDrafts = z.infer<typeof commentDraftsSchema>;
