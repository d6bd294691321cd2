import { requireSuccess, type ApiClient, type ApiResponse } from '../../support/apiClient';

export const SNAPSHOT = {
    gender: 'male',
    pillars: {
        year: { stem: 5, branch: 3 },
        month: { stem: 2, branch: 0 },
        day: { stem: 4, branch: 6 },
        hour: null,
    },
};

export const POST_FIELDS = { title: 'A title', body: 'A body' };

export function createPost(author: ApiClient, fields = {}) {
    return requireSuccess(author.post('/posts', { ...POST_FIELDS, ...fields }));
}

export function createComment(author: ApiClient, post: { id: string }, fields = {}) {
    return requireSuccess(author.post(`/posts/${post.id}/comments`, { body: 'A comment', ...fields }));
}

export function sendReport(reporter: ApiClient, content: { id: string; postId?: string }, reason = 'spam') {
    return reporter.post('/reports', { targetType: content.postId ? 'comment' : 'post', targetId: content.id, reason });
}

/** Reports `content` as each of `count` new members, and returns them. */
export function reportAsNewMembers<Member extends ApiClient>(
    server: { signIn(): Promise<Member> },
    content: { id: string },
    count: number,
) {
    return runConcurrently(count, async () => {
        const reporter = await server.signIn();
        await requireSuccess(sendReport(reporter, content));
        return reporter;
    });
}

export function readPost(reader: ApiClient, post: { id: string }) {
    return requireSuccess(reader.get(`/posts/${post.id}`));
}

/** Follows `nextCursor` from `cursor` to the last page. */
export async function listAllItems(reader: ApiClient, path: string, cursor = '') {
    const page = await requireSuccess(reader.get(`${path}${path.includes('?') ? '&' : '?'}cursor=${cursor}`));
    return page.nextCursor ? [...page.items, ...(await listAllItems(reader, path, page.nextCursor))] : page.items;
}

export function listComments(reader: ApiClient, post: { id: string }) {
    return listAllItems(reader, `/posts/${post.id}/comments`);
}

export function runConcurrently<Result>(count: number, action: (index: number) => Promise<Result>) {
    return Promise.all(Array.from({ length: count }, (_, index) => action(index)));
}

export async function runSequentially<Result>(count: number, action: (index: number) => Promise<Result>) {
    const results: Result[] = [];
    for (let index = 0; index < count; index += 1) {
        results.push(await action(index));
    }
    return results;
}

/** For example "201" or "403 notAuthor". */
export function formatOutcome({ status, body }: Pick<ApiResponse, 'status' | 'body'>): string {
    return status < 400 ? String(status) : `${status} ${body.code}`;
}

export async function getOutcome(request: Promise<ApiResponse>): Promise<string> {
    return formatOutcome(await request);
}

export function countOutcomes(responses: ApiResponse[]): Record<string, number> {
    const counts: Record<string, number> = {};
    for (const outcome of responses.map(formatOutcome)) {
        counts[outcome] = (counts[outcome] ?? 0) + 1;
    }
    return counts;
}

export function createWrongCode(code: string): string {
    return String((Number(code[0]) + 1) % 10) + code.slice(1);
}
