import { type Comment, commentPageSchema, commentSchema } from '@contract/comments';
import type { Page } from '@contract/paging';
import { includesItem, replaceItem } from '@/services/community/pages';
import type { CommentDraft } from '@/types/drafts';
import type { AppThunk } from '../appStore';
import { backendApi } from '../backendApi';
import { CURSOR_PAGING, dispatchOnSuccess, invalidateAfterWrite } from './endpointOptions';

const commentsApi = backendApi.injectEndpoints({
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
            onQueryStarted: dispatchOnSuccess(cacheComment),
        }),
        updateComment: build.mutation<Comment, CommentDraft>({
            query: ({ id, ...body }) => ({
                method: 'PATCH',
                path: `/comments/${id}`,
                body,
                responseSchema: commentSchema,
            }),
            invalidatesTags: invalidateAfterWrite('Thread', 'Moderation'),
            onQueryStarted: dispatchOnSuccess(cacheComment),
        }),
        deleteComment: build.mutation<Comment, string>({
            query: (id) => ({ method: 'DELETE', path: `/comments/${id}`, responseSchema: commentSchema }),
            invalidatesTags: invalidateAfterWrite('Feed', 'Thread', 'Moderation'),
            onQueryStarted: dispatchOnSuccess(cacheComment),
        }),
    }),
});

function cacheComment(comment: Comment): AppThunk {
    return commentsApi.util.updateQueryData('listComments', comment.postId, ({ pages }) => {
        const lastPage = pages[pages.length - 1];
        if (includesItem(pages, comment.id)) {
            replaceItem(pages, comment);
        } else if (lastPage.nextCursor === null) {
            lastPage.items.push(comment);
        }
    });
}

export const {
    useListCommentsInfiniteQuery,
    useCreateCommentMutation,
    useUpdateCommentMutation,
    useDeleteCommentMutation,
} = commentsApi;
