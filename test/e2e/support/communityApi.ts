import { randomBytes } from 'node:crypto';
import { Client } from 'pg';
import { createApiClient, type MemberClient, requireSuccess, signInMember } from '../../support/apiClient';
import { CONTROL_PORT, SERVER_PORT } from './ports';

export const SERVER_URL = `http://localhost:${SERVER_PORT}`;

const controlClient = createApiClient(`http://127.0.0.1:${CONTROL_PORT}`);

/** All tests share one server, so each names its posts, tags and members uniquely. */
export function generateName(prefix: string): string {
    return `${prefix}${randomBytes(4).toString('hex')}`;
}

export async function getLatestCode(email: string): Promise<string> {
    return (await requireSuccess(controlClient.get(`/?recipient=${encodeURIComponent(email)}`))).code;
}

export async function runSql(text: string, values?: unknown[]) {
    const client = new Client((await requireSuccess(controlClient.get('/'))).databaseUrl);
    await client.connect();
    return client.query(text, values).finally(() => client.end());
}

export function createMember(): Promise<MemberClient> {
    return signInMember(SERVER_URL, { getLatestCode });
}

export async function createModerator(): Promise<MemberClient> {
    const member = await createMember();
    await runSql("update members set role = 'moderator' where id = $1", [member.id]);
    return member;
}

/** The post has a tag of its own, by which the feed can be filtered down to it. */
export function createPost(author: MemberClient, fields = {}) {
    return requireSuccess(
        author.post('/posts', {
            title: generateName('Question '),
            body: 'Original text',
            tags: [generateName('tag')],
            ...fields,
        }),
    );
}

export function createComment(author: MemberClient, postId: string, body: string) {
    return requireSuccess(author.post(`/posts/${postId}/comments`, { body }));
}

export function expireSessions(member: MemberClient) {
    return runSql("update sessions set expires_at = now() - interval '1 minute' where member_id = $1", [member.id]);
}

export function reportPost(reporter: MemberClient, postId: string) {
    return requireSuccess(reporter.post('/reports', { targetType: 'post', targetId: postId, reason: 'spam' }));
}

export async function listBodies(table: 'posts' | 'comments', author: MemberClient): Promise<string[]> {
    const { rows } = await runSql(`select body from ${table} where author_id = $1 order by sequence`, [author.id]);
    return rows.map((row) => row.body);
}
