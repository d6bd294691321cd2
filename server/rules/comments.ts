import { randomUUID } from 'node:crypto';
import type { Comment, CreateCommentRequest } from '@contract/comments';
import type { ContentStatus } from '@contract/content';
import type { Page } from '@contract/paging';
import { ApiError } from '../ApiError';
import type { Account } from '../store/accountTables';
import type { CommentRow } from '../store/contentTables';
import { isModerator, requireFound, runAsWriter } from './access';
import { assertAuthor, assertVisible, lockComment, lockPost, updateCommentCounts } from './content';
import { getTimestamp, type Context } from './context';
import { eraseComments } from './erasure';
import { readPage } from './paging';
import { getPost } from './posts';
import { consumeRateLimit } from './rateLimits';
import { allowNewReports } from './reports';

export async function listComments(
    context: Context,
    reader: Account | undefined,
    postId: string,
    cursor: string | undefined,
): Promise<Page<Comment>> {
    const post = await getPost(context, reader, postId);
    const statuses: ContentStatus[] = isModerator(reader) ? ['visible', 'deleted', 'hidden'] : ['visible', 'deleted'];
    return readPage(cursor, (range) =>
        context.store.comments.listPage({ postId: post.id, statuses, blockerId: reader?.id }, range),
    );
}

export function createComment(
    context: Context,
    actor: Account,
    postId: string,
    { id = randomUUID(), body }: CreateCommentRequest,
): Promise<Comment> {
    return runAsWriter(context, actor, async (transaction, author) => {
        await transaction.acquireLocks('contentId', [id]);

        // Before the rate limit, which a resend neither uses nor is refused by.
        const existingComment = await transaction.comments.findById(id);
        if (existingComment) {
            const hasSameContent = existingComment.postId === postId && existingComment.body === body;
            if (existingComment.authorId !== author.id || !hasSameContent) {
                throw new ApiError('idConflict');
            }
            return existingComment;
        }

        assertVisible(await lockPost(transaction, postId));
        await consumeRateLimit(context, transaction, { eventType: 'comments', subject: author.email });
        const comment: CommentRow = {
            id,
            postId,
            authorId: author.id,
            body,
            status: 'visible',
            createdAt: getTimestamp(context),
            editedAt: null,
        };
        await transaction.comments.insert(comment);
        await updateCommentCounts(transaction, [postId]);
        return { ...comment, authorNickname: author.nickname };
    });
}

export function updateComment(context: Context, actor: Account, commentId: string, body: string): Promise<Comment> {
    return runAsWriter(context, actor, async (transaction, member) => {
        const comment = await lockComment(transaction, commentId);
        assertVisible(comment);
        assertAuthor(comment, member);
        if (comment.body === body) {
            return comment;
        }
        const editedAt = getTimestamp(context);
        await transaction.comments.update([commentId], { body, editedAt });
        await allowNewReports(transaction, { targetType: 'comment', targetId: commentId });
        return { ...comment, body, editedAt };
    });
}

export function deleteComment(context: Context, actor: Account, commentId: string): Promise<Comment> {
    return runAsWriter(context, actor, async (transaction, member) => {
        const comment = await lockComment(transaction, commentId);
        if (comment.status !== 'deleted') {
            assertAuthor(comment, member);
            await eraseComments(transaction, [comment]);
        }
        return requireFound(await transaction.comments.findById(commentId));
    });
}
