import { type Ban, banPageSchema, type QueueItem, queuePageSchema, type QueueState } from '@contract/moderation';
import type { Page } from '@contract/paging';
import { type CreateReportRequest, type Report, reportSchema } from '@contract/reports';
import { backendApi } from '../backendApi';
import { createActionRequest, CURSOR_PAGING, invalidateAfterWrite } from './endpointOptions';

export const {
    useCreateReportMutation,
    useListQueueInfiniteQuery,
    useReviewItemMutation,
    useListBansInfiniteQuery,
    useSetBannedMutation,
} = backendApi.injectEndpoints({
    endpoints: (build) => ({
        createReport: build.mutation<Report, CreateReportRequest>({
            query: (body) => ({ method: 'POST', path: '/reports', body, responseSchema: reportSchema }),
            invalidatesTags: invalidateAfterWrite('Feed', 'Thread', 'Moderation'),
        }),
        listQueue: build.infiniteQuery<Page<QueueItem>, QueueState, string>({
            infiniteQueryOptions: CURSOR_PAGING,
            query: ({ queryArg: state, pageParam: cursor }) => ({
                path: '/moderation/reports',
                params: { state, cursor },
                responseSchema: queuePageSchema,
            }),
            providesTags: ['Moderation'],
        }),
        reviewItem: build.mutation<null, { item: QueueItem; action: 'hide' | 'restore' }>({
            query: ({ item, action }) =>
                createActionRequest('POST', `/moderation/${item.targetType}/${item.targetId}/${action}`),
            invalidatesTags: invalidateAfterWrite('Feed', 'Thread', 'Moderation'),
        }),
        listBans: build.infiniteQuery<Page<Ban>, void, string>({
            infiniteQueryOptions: CURSOR_PAGING,
            query: ({ pageParam: cursor }) => ({
                path: '/moderation/bans',
                params: { cursor },
                responseSchema: banPageSchema,
            }),
            providesTags: ['Moderation'],
        }),
        setBanned: build.mutation<null, { memberId: string; isBanned: boolean }>({
            query: ({ memberId, isBanned }) =>
                createActionRequest(isBanned ? 'POST' : 'DELETE', `/members/${memberId}/ban`),
            invalidatesTags: invalidateAfterWrite('Moderation'),
        }),
    }),
});
