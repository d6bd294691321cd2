import { type CreatePostRequest, type Post, postSchema, type UpdatePostRequest } from '@contract/posts';
import { hasErrorCode } from '@/services/backend/BackendError';
import type { AppThunk } from '../appStore';
import { backendApi } from '../backendApi';
import { dispatchOnSuccess, invalidateAfterWrite } from './endpointOptions';
import { addToFeed, removeFromFeeds, replaceInFeeds } from './feedApi';

const postsApi = backendApi.injectEndpoints({
    endpoints: (build) => ({
        getPost: build.query<Post, string>({
            query: (postId) => ({ path: `/posts/${postId}`, responseSchema: postSchema }),
            providesTags: ['Thread'],
            // Other members may have changed the post since the feed was fetched.
            onQueryStarted: (postId, { dispatch, queryFulfilled }) =>
                queryFulfilled.then(
                    ({ data: post }) => dispatch(syncFeeds(post)),
                    ({ error }) => {
                        if (hasErrorCode(error, 'contentHidden')) {
                            dispatch(removeFromFeeds(postId));
                        }
                    },
                ),
        }),
        createPost: build.mutation<Post, CreatePostRequest>({
            query: (body) => ({ method: 'POST', path: '/posts', body, responseSchema: postSchema }),
            // `Thread` tells a form that was reopened during the request that its draft is now published.
            invalidatesTags: invalidateAfterWrite('Feed', 'Thread'),
            onQueryStarted: dispatchOnSuccess(addToFeed),
        }),
        updatePost: build.mutation<Post, UpdatePostRequest & { id: string }>({
            query: ({ id, ...body }) => ({ method: 'PATCH', path: `/posts/${id}`, body, responseSchema: postSchema }),
            invalidatesTags: invalidateAfterWrite('Feed', 'Thread', 'Moderation'),
            onQueryStarted: dispatchOnSuccess(replaceCachedPost),
        }),
        deletePost: build.mutation<Post, string>({
            query: (postId) => ({ method: 'DELETE', path: `/posts/${postId}`, responseSchema: postSchema }),
            invalidatesTags: invalidateAfterWrite('Feed', 'Thread', 'Moderation'),
            onQueryStarted: dispatchOnSuccess(replaceCachedPost),
        }),
    }),
});

function syncFeeds(post: Post): AppThunk {
    return post.status === 'visible' ? replaceInFeeds(post) : removeFromFeeds(post.id);
}

function replaceCachedPost(post: Post): AppThunk {
    return (dispatch) => {
        dispatch(postsApi.util.updateQueryData('getPost', post.id, () => post));
        dispatch(syncFeeds(post));
    };
}

/** Puts a post from the feed in the cache, so that its screen opens at once, and offline too. */
export function cachePost(post: Post) {
    return postsApi.util.upsertQueryEntries([{ endpointName: 'getPost', arg: post.id, value: post }]);
}

export const { useGetPostQuery, useCreatePostMutation, useUpdatePostMutation, useDeletePostMutation } = postsApi;
