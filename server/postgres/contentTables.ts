import { sql } from 'kysely';
import type { Post } from '@contract/posts';
import type { ContentTables, PostFilter } from '../store/contentTables';
import type { PageRange, Sequenced } from '../store/paging';
import { matchAnyId } from './expressions';
import type { Database } from './schema';

const ISO_8601_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"';

const AUTHOR_NICKNAME = sql<string | null>`(select nickname from members where members.id = author_id)`.as(
    'authorNickname',
);

function excludeBlockedAuthors(blockerId: string) {
    return sql<boolean>`not exists (select from blocks where blocker_id = ${blockerId} and blocked_id = author_id)`;
}

// Plain SQL, because the query builder, the camel-case plugin and parsing timestamps slow the feed measurably.
async function selectPostPage(database: Database, { status, tag, blockerId }: PostFilter, range: PageRange) {
    const upperBound = range.lastSequence ?? Number.MAX_SAFE_INTEGER;
    // The planner does not carry an inequality across a join, so the tag index is given the bound too.
    const tagJoin = tag
        ? sql`join post_tags on post_sequence = sequence and tag = ${tag} and post_sequence < ${upperBound}`
        : sql``;
    const blockCondition = blockerId ? sql`and ${excludeBlockedAuthors(blockerId)}` : sql``;
    const { rows } = await sql<Sequenced<Post>>`
        select id, sequence, title, body, tags, status, author_id as "authorId", ${AUTHOR_NICKNAME},
            chart_snapshot as "chartSnapshot", comment_count as "commentCount",
            to_char(created_at at time zone 'UTC', ${ISO_8601_FORMAT}) as "createdAt",
            to_char(edited_at at time zone 'UTC', ${ISO_8601_FORMAT}) as "editedAt"
        from posts ${tagJoin}
        where status = ${status} and sequence < ${upperBound} ${blockCondition}
        order by sequence desc
        limit ${range.limit}
    `.execute(database.withoutPlugins());
    return rows;
}

function createPostTable(database: Database): ContentTables['posts'] {
    return {
        findById: (id) =>
            database.selectFrom('posts').selectAll().select(AUTHOR_NICKNAME).where('id', '=', id).executeTakeFirst(),
        listPage: (filter, range) => selectPostPage(database, filter, range),
        listByAuthor: (authorId) =>
            database.selectFrom('posts').select('id').where('authorId', '=', authorId).execute(),
        async insert(post) {
            await database.insertInto('posts').values(post).execute();
        },
        async update(ids, changes) {
            await database.updateTable('posts').set(changes).where('id', '=', matchAnyId(ids)).execute();
        },
        async recountComments(ids, status) {
            const commentCount = sql<number>`(select count(*) from comments where post_id = posts.id and status = ${status})`;
            await database.updateTable('posts').set({ commentCount }).where('id', '=', matchAnyId(ids)).execute();
        },
    };
}

function createCommentTable(database: Database): ContentTables['comments'] {
    const selectComments = () => database.selectFrom('comments').selectAll().select(AUTHOR_NICKNAME);
    return {
        findById: (id) => selectComments().where('id', '=', id).executeTakeFirst(),
        listPage({ postId, statuses, blockerId }, { lastSequence, limit }) {
            const query = selectComments()
                .where('postId', '=', postId)
                .where('status', 'in', statuses)
                .where('sequence', '>', lastSequence ?? 0)
                .orderBy('sequence')
                .limit(limit);
            return (blockerId === undefined ? query : query.where(excludeBlockedAuthors(blockerId))).execute();
        },
        listByAuthor: (authorId) =>
            database.selectFrom('comments').select(['id', 'postId']).where('authorId', '=', authorId).execute(),
        async insert(comment) {
            await database.insertInto('comments').values(comment).execute();
        },
        async update(ids, changes) {
            await database.updateTable('comments').set(changes).where('id', '=', matchAnyId(ids)).execute();
        },
    };
}

export function createContentTables(database: Database): ContentTables {
    return { posts: createPostTable(database), comments: createCommentTable(database) };
}
