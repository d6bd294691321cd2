import { sql } from 'kysely';
import type { ContentTables } from '../store/contentTables';
import { matchAnyId } from './expressions';
import type { Database } from './schema';

const AUTHOR_NICKNAME = sql<string | null>`(select nickname from members where members.id = author_id)`.as(
    'authorNickname',
);

function excludeBlockedAuthors(blockerId: string) {
    return sql<boolean>`not exists (select from blocks where blocker_id = ${blockerId} and blocked_id = author_id)`;
}

function createPostTable(database: Database): ContentTables['posts'] {
    const selectPosts = () => database.selectFrom('posts').selectAll('posts').select(AUTHOR_NICKNAME);
    return {
        findById: (id) => selectPosts().where('id', '=', id).executeTakeFirst(),
        listPage({ status, tag, blockerId }, { lastSequence, limit }) {
            const upperBound = lastSequence ?? Number.MAX_SAFE_INTEGER;
            let query = selectPosts()
                .where('status', '=', status)
                .where('sequence', '<', upperBound)
                .orderBy('sequence', 'desc')
                .limit(limit);
            if (blockerId !== undefined) {
                query = query.where(excludeBlockedAuthors(blockerId));
            }
            if (tag === undefined) {
                return query.execute();
            }
            // The planner does not carry an inequality across a join, so both indexes are given the bound.
            return query
                .innerJoin('postTags', 'postSequence', 'sequence')
                .where('tag', '=', tag)
                .where('postSequence', '<', upperBound)
                .execute();
        },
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
