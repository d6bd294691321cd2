import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Page } from '@contract/paging';
import type { CreatePostRequest, FeedQuery, Post, UpdatePostRequest } from '@contract/posts';
import { ApiError } from '../ApiError';
import type { Account } from '../store/accountTables';
import type { PostRow } from '../store/contentTables';
import { isModerator, requireFound, runAsWriter } from './access';
import { assertAuthor, assertVisible, lockPost } from './content';
import { getTimestamp, type Context } from './context';
import { erasePosts } from './erasure';
import { readPage } from './paging';
import { consumeRateLimit } from './rateLimits';
import { allowNewReports } from './reports';

const EDITABLE_FIELDS = ['title', 'body', 'tags', 'chartSnapshot'] as const;

function hasSameContent(first: PostRow, second: PostRow): boolean {
    return EDITABLE_FIELDS.every((field) => isDeepStrictEqual(first[field], second[field]));
}

export function listFeed(context: Context, reader: Account | undefined, query: FeedQuery): Promise<Page<Post>> {
    return readPage(query.cursor, (range) =>
        context.store.posts.listPage({ status: 'visible', tag: query.tag, blockerId: reader?.id }, range),
    );
}

export async function getPost(context: Context, reader: Account | undefined, postId: string): Promise<Post> {
    const post = requireFound(await context.store.posts.findById(postId));
    if (post.status === 'hidden' && !isModerator(reader)) {
        throw new ApiError('contentHidden');
    }
    return post;
}

export function createPost(context: Context, actor: Account, request: CreatePostRequest): Promise<Post> {
    return runAsWriter(context, actor, async (transaction, author) => {
        const post: PostRow = {
            id: request.id ?? randomUUID(),
            authorId: author.id,
            title: request.title,
            body: request.body,
            tags: request.tags ?? [],
            chartSnapshot: request.chartSnapshot ?? null,
            status: 'visible',
            commentCount: 0,
            createdAt: getTimestamp(context),
            editedAt: null,
        };
        await transaction.acquireLocks('contentId', [post.id]);

        // Before the rate limit, which a resend neither uses nor is refused by.
        const existingPost = await transaction.posts.findById(post.id);
        if (existingPost) {
            if (existingPost.authorId !== author.id || !hasSameContent(existingPost, post)) {
                throw new ApiError('idConflict');
            }
            return existingPost;
        }

        await consumeRateLimit(context, transaction, { eventType: 'posts', subject: author.email });
        await transaction.posts.insert(post);
        return { ...post, authorNickname: author.nickname };
    });
}

export function updatePost(
    context: Context,
    actor: Account,
    postId: string,
    changes: UpdatePostRequest,
): Promise<Post> {
    return runAsWriter(context, actor, async (transaction, member) => {
        const post = await lockPost(transaction, postId);
        assertVisible(post);
        assertAuthor(post, member);
        if (hasSameContent(post, { ...post, ...changes })) {
            return post;
        }
        const editedAt = getTimestamp(context);
        await transaction.posts.update([postId], { ...changes, editedAt });
        await allowNewReports(transaction, { targetType: 'post', targetId: postId });
        return { ...post, ...changes, editedAt };
    });
}

export function deletePost(context: Context, actor: Account, postId: string): Promise<Post> {
    return runAsWriter(context, actor, async (transaction, member) => {
        const post = await lockPost(transaction, postId);
        if (post.status !== 'deleted') {
            assertAuthor(post, member);
            await erasePosts(transaction, [postId]);
        }
        return requireFound(await transaction.posts.findById(postId));
    });
}
