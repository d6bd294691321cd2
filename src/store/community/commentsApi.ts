import { type Comment, commentPageSchema, commentSchema } from '@contract/comments';
import type { Page } from '@contract/paging';
import type { CommentDraft } from '@/types/drafts';
import { backendApi } from '../backendApi';
import { CURSOR_PAGING, invalidateAfterWrite } from './endpointOptions';

export const {
    useListCommentsInfiniteQuery,
    useCreateCommentMutation,
    useUpdateCommentMutation,
    useDeleteCommentMutation,
} = backendApi.injectEndpoints({
    endpoints: (build) => ({
        listComments: build.infiniteQuery<Page<Comment>, string, string>({
            infiniteQueryOptions: CURSOR_PAGING,
            query: ({ queryArg: postId, pageParam: cursor }) => ({
                path: `/posts/${postId}/comments`,
                params: { cursor },
                responseSchema: commentPageSchema,
            }),
            providesTags: ['Thread'],
        }),
        createComment: build.mutation<Comment, CommentDraft & { postId: string }>({
            query: ({ postId, ...body }) => ({
                method: 'POST',
                path: `/posts/${postId}/comments`,
                body,
                responseSchema: commentSchema,
            }),
            invalidatesTags: invalidateAfterWrite('Feed', 'Thread'),
        }),
        updateComment: build.mutation<Comment, CommentDraft>({
            query: ({ id, ...body }) => ({
                method: 'PATCH',
                path: `/comments/${id}`,
                body,
                responseSchema: commentSchema,
            }),
            invalidatesTags: invalidateAfterWrite('Thread'),
        }),
        deleteComment: build.mutation<Comment, string>({
            query: (id) => ({ method: 'DELETE', path: `/comments/${id}`, responseSchema: commentSchema }),
            invalidatesTags: invalidateAfterWrite('Feed', 'Thread'),
        }),
    }),
});
