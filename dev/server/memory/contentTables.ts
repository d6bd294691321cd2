import type { CommentRow, ContentTables, PostRow } from '../../../server/store/contentTables';
import { assignSequence, findNickname, sliceNewestFirst, updateRows, type State } from './state';

export function createContentTables(state: State): ContentTables {
    function joinAuthor<Row extends PostRow | CommentRow>(row: Row) {
        return { ...row, authorNickname: findNickname(state, row.authorId) };
    }

    function isAuthorBlocked(row: PostRow | CommentRow, blockerId: string | undefined): boolean {
        return state.blocks.some((block) => block.blockerId === blockerId && block.blockedId === row.authorId);
    }

    async function findContent<Row extends PostRow | CommentRow>(rows: readonly Row[], id: string) {
        const content = rows.find((row) => row.id === id);
        return content && joinAuthor(content);
    }

    return {
        posts: {
            findById: (id) => findContent(state.posts, id),
            async listPage({ status, tag, blockerId }, range) {
                const posts = state.posts
                    .filter((post) => post.status === status && !isAuthorBlocked(post, blockerId))
                    .filter((post) => tag === undefined || post.tags.includes(tag));
                return sliceNewestFirst(posts, range).map(joinAuthor);
            },
            listByAuthor: async (authorId) => state.posts.filter((post) => post.authorId === authorId),
            async insert(post) {
                state.posts = [...state.posts, assignSequence(state, post)];
            },
            async update(ids, changes) {
                state.posts = updateRows(state.posts, (post) => ids.includes(post.id), changes);
            },
            async recountComments(ids, status) {
                for (const id of ids) {
                    const comments = state.comments.filter((row) => row.postId === id && row.status === status);
                    state.posts = updateRows(state.posts, (post) => post.id === id, { commentCount: comments.length });
                }
            },
        },
        comments: {
            findById: (id) => findContent(state.comments, id),
            listPage: async ({ postId, statuses, blockerId }, { lastSequence, limit }) =>
                state.comments
                    .filter((comment) => comment.postId === postId && comment.sequence > (lastSequence ?? 0))
                    .filter((comment) => statuses.includes(comment.status) && !isAuthorBlocked(comment, blockerId))
                    .slice(0, limit)
                    .map(joinAuthor),
            listByAuthor: async (authorId) => state.comments.filter((comment) => comment.authorId === authorId),
            async insert(comment) {
                state.comments = [...state.comments, assignSequence(state, comment)];
            },
            async update(ids, changes) {
                state.comments = updateRows(state.comments, (comment) => ids.includes(comment.id), changes);
            },
        },
    };
}
