import { z } from 'zod';
import { chartSnapshotSchema } from './chartSnapshot';
import { idSchema } from './common';
import { contentSchema } from './content';
import { MAX_TAG_COUNT, TEXT_LENGTHS } from './limits';
import { createPageSchema, pageQuerySchema } from './paging';
import { createTextSchema, normalizeMultilineText, normalizeSingleLineText } from './text';

// Above MAX_TAG_COUNT, because duplicates are removed before that limit applies.
const MAX_RAW_TAG_COUNT = 100;

/** zod parses every element of an array before it checks the length. `tags` is not validated yet. */
function refuseOversizedTagList(tags: string[], context: z.RefinementCtx): string[] {
    if (Array.isArray(tags) && tags.length > MAX_RAW_TAG_COUNT) {
        context.addIssue({ code: 'too_big', origin: 'array', maximum: MAX_TAG_COUNT, inclusive: true });
    }
    return tags;
}

function normalizeTag(tag: string): string {
    return normalizeSingleLineText(tag.normalize('NFKC').toLowerCase()).replace(/^[# ]+/, '');
}

export const postTitleSchema = createTextSchema(TEXT_LENGTHS.postTitle, normalizeSingleLineText);
export const postBodySchema = createTextSchema(TEXT_LENGTHS.postBody, normalizeMultilineText);
export const tagSchema = createTextSchema(TEXT_LENGTHS.tag, normalizeTag);
export const tagListSchema = z.preprocess(
    refuseOversizedTagList,
    z
        .array(tagSchema)
        .overwrite((tags) => Array.from(new Set(tags)))
        .max(MAX_TAG_COUNT),
);

/** `GET /posts/:id`. `DELETE /posts/:id` returns the deleted post, whose title is empty. */
export const postSchema = contentSchema.extend({
    title: z.string(),
    tags: z.array(z.string()),
    chartSnapshot: chartSnapshotSchema.nullable(),
    /** Counts visible comments only. */
    commentCount: z.number(),
});
export type Post = z.infer<typeof postSchema>;

/** `POST /posts` → `Post`. Resending an `id` returns the first post, or `idConflict` if the content differs. */
export const createPostRequestSchema = z.strictObject({
    id: idSchema.optional(),
    title: postTitleSchema,
    body: postBodySchema,
    tags: tagListSchema.optional(),
    chartSnapshot: chartSnapshotSchema.nullable().optional(),
});
export type CreatePostRequest = z.infer<typeof createPostRequestSchema>;

/** `PATCH /posts/:id` → `Post`. Absent fields are kept; `chartSnapshot: null` detaches the chart. */
export const updatePostRequestSchema = createPostRequestSchema.omit({ id: true }).partial();
export type UpdatePostRequest = z.infer<typeof updatePostRequestSchema>;

/** `GET /posts` → `Page<Post>`: visible posts, newest first, without those of members whom the reader blocks. */
export const feedQuerySchema = pageQuerySchema.extend({ tag: tagSchema.optional() });
export type FeedQuery = z.infer<typeof feedQuerySchema>;
export const postPageSchema = createPageSchema(postSchema);
