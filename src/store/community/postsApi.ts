import type { Page } from '@contract/paging';
import { type CreatePostRequest, type Post, postPageSchema, postSchema, type UpdatePostRequest } from '@contract/posts';
import { storedFeed } from '@/services/community/storedCommunity';
import type { Services } from '@/services/Services';
import { backendApi } from '../backendApi';
import { CURSOR_PAGING, invalidateAfterWrite } from './endpointOptions';

const postsApi = backendApi.injectEndpoints({
    endpoints: (build) => ({
        getFeed: build.infiniteQuery<Page<Post>, { tag?: string }, string>({
            infiniteQueryOptions: CURSOR_PAGING,
            async queryFn({ queryArg: { tag }, pageParam: cursor }, { extra, signal }, _options, queryBackend) {
                const { data, error } = await queryBackend({
                    path: '/posts',
                    params: { tag, cursor },
                    responseSchema: postPageSchema,
                });
                if (error) {
                    return { error };
                }
                const page = data as Page<Post>;
                // A change of session aborts the query; its page belongs to the previous member.
                if (tag === undefined && cursor === CURSOR_PAGING.initialPageParam && !signal.aborted) {
                    // A failed write only leaves an older page for offline use.
                    storedFeed.write((extra as Services).storage, page.items).catch(() => {});
                }
                return { data: page };
            },
            providesTags: ['Feed'],
        }),
        getStoredFeed: build.query<Post[] | null, void>({
            queryFn: async (_argument, { extra }) => ({
                data: await storedFeed.read((extra as Services).storage).catch(() => null),
            }),
        }),
        getPost: build.query<Post, string>({
            query: (postId) => ({ path: `/posts/${postId}`, responseSchema: postSchema }),
            providesTags: ['Thread'],
        }),
        createPost: build.mutation<Post, CreatePostRequest>({
            query: (body) => ({ method: 'POST', path: '/posts', body, responseSchema: postSchema }),
            invalidatesTags: invalidateAfterWrite('Feed'),
        }),
        updatePost: build.mutation<Post, UpdatePostRequest & { id: string }>({
            query: ({ id, ...body }) => ({ method: 'PATCH', path: `/posts/${id}`, body, responseSchema: postSchema }),
            invalidatesTags: invalidateAfterWrite('Feed', 'Thread'),
        }),
        deletePost: build.mutation<Post, string>({
            query: (postId) => ({ method: 'DELETE', path: `/posts/${postId}`, responseSchema: postSchema }),
            invalidatesTags: invalidateAfterWrite('Feed', 'Thread'),
        }),
    }),
});

/** Puts a post from the feed in the cache, so that its screen opens at once, and offline too. */
export function cachePost(post: Post) {
    return postsApi.util.upsertQueryEntries([{ endpointName: 'getPost', arg: post.id, value: post }]);
}

export const {
    useGetFeedInfiniteQuery,
    useGetStoredFeedQuery,
    useGetPostQuery,
    useCreatePostMutation,
    useUpdatePostMutation,
    useDeletePostMutation,
} = postsApi;
