import { type Post, postBodySchema, postTitleSchema, tagListSchema } from '@contract/posts';
import { z } from 'zod';
import { type PostDraft, postDraftSchema } from '@/types/drafts';
import { buildChartSnapshot } from './chartSnapshot';

/** Accepts "ten gods, void" and "#십신 #공망" alike. */
function splitTags(text: string): string[] {
    return text.split(/[,，、#＃]/).filter((tag) => tag.trim() !== '');
}

/** Validates a draft by the contract's rules and converts it to the body of `POST /posts`. */
export const postFormSchema = postDraftSchema
    .extend({ title: postTitleSchema, body: postBodySchema, tags: z.string().transform(splitTags).pipe(tagListSchema) })
    .transform(({ id, title, body, tags, chart, isNameShared }) => ({
        id,
        title,
        body,
        tags,
        chartSnapshot: chart && buildChartSnapshot(chart, { includesName: isNameShared }),
    }));
export type PostRequest = z.output<typeof postFormSchema>;

export function createEmptyDraft(id: string): PostDraft {
    return { id, title: '', body: '', tags: '', chart: null, isNameShared: false, wasSent: false };
}

export function createEditDraft({ id, title, body, tags, chartSnapshot }: Post): PostDraft {
    const isNameShared = chartSnapshot?.name !== undefined;
    return { id, title, body, tags: tags.join(', '), chart: chartSnapshot, isNameShared, wasSent: false };
}

export function isDraftEmpty({ title, body, tags, chart }: PostDraft): boolean {
    return title === '' && body === '' && tags === '' && chart === null;
}
