import type { Comment } from '@contract/comments';
import type { Transaction } from '../store/store';
import { updateCommentCounts } from './content';
import { closeReview } from './moderation';

const ERASED_CONTENT = { status: 'deleted', body: 'Deleted', authorId: null, editedAt: null } as const;

/** The caller holds the posts' locks. */
export async function erasePosts(transaction: Transaction, postIds: string[]): Promise<void> {
    await transaction.posts.update(postIds, { ...ERASED_CONTENT, title: '', tags: [], chartSnapshot: null });
    await closeReview(transaction, 'post', postIds);
}

/** The caller holds the locks of the comments' posts. */
export async function eraseComments(transaction: Transaction, comments: Pick<Comment, 'id' | 'postId'>[]) {
    const commentIds = comments.map((comment) => comment.id);
    const postIds = comments.map((comment) => comment.postId);
    await transaction.comments.update(commentIds, ERASED_CONTENT);
    await updateCommentCounts(transaction, postIds);
    await closeReview(transaction, 'comment', commentIds);
}
