import type { Comment } from '@contract/comments';
import type { Post } from '@contract/posts';
import { ApiError } from '../ApiError';
import type { Account } from '../store/accountTables';
import type { Target } from '../store/moderationTables';
import type { Transaction } from '../store/store';
import { requireFound } from './access';

export type Content = Post | Comment;

export function isComment(content: Content): content is Comment {
    return 'postId' in content;
}

/** A post's lock guards the post, its comments and the reports on them. */
export async function lockPost(transaction: Transaction, postId: string): Promise<Post> {
    await transaction.acquireLocks('post', [postId]);
    return requireFound(await transaction.posts.findById(postId));
}

export async function lockComment(transaction: Transaction, commentId: string): Promise<Comment> {
    const { postId } = requireFound(await transaction.comments.findById(commentId));
    await transaction.acquireLocks('post', [postId]);
    return requireFound(await transaction.comments.findById(commentId));
}

export function lockTarget(transaction: Transaction, { targetType, targetId }: Target): Promise<Content> {
    return targetType === 'post' ? lockPost(transaction, targetId) : lockComment(transaction, targetId);
}

export function assertNotDeleted(content: Content): void {
    if (content.status === 'deleted') {
        throw new ApiError('contentDeleted');
    }
}

export function assertVisible(content: Content): void {
    assertNotDeleted(content);
    if (content.status === 'hidden') {
        throw new ApiError('contentHidden');
    }
}

export function assertAuthor(content: Content, member: Account): void {
    if (content.authorId !== member.id) {
        throw new ApiError('notAuthor');
    }
}

export function updateCommentCounts(transaction: Transaction, postIds: string[]): Promise<void> {
    return transaction.posts.recountComments(postIds, 'visible');
}

export async function setVisibility(transaction: Transaction, content: Content, status: 'visible' | 'hidden') {
    if (isComment(content)) {
        await transaction.comments.update([content.id], { status });
        await updateCommentCounts(transaction, [content.postId]);
    } else {
        await transaction.posts.update([content.id], { status });
    }
}
