import { idSchema } from '@contract/common';
import { skipToken } from '@reduxjs/toolkit/query';
import { useLocalSearchParams } from 'expo-router';
import { BackendError, hasErrorCode } from '@/services/backend/BackendError';
import { useGetPostQuery } from '@/store/community/postsApi';
import { REFETCH_OPTIONS, useAutomaticRetry } from './useRefetch';

/** The post that the route's `id` names. A link supplies `id`, so it is validated before it enters a request path. */
export function useRoutePost() {
    const { data: postId } = idSchema.safeParse(useLocalSearchParams().id);
    const { currentData, error, refetch } = useGetPostQuery(postId ?? skipToken, REFETCH_OPTIONS);
    useAutomaticRetry(error, refetch);

    return {
        // A failed refetch keeps the earlier data, which must not stay readable once the post is hidden.
        post: hasErrorCode(error, 'contentHidden', 'notFound') ? undefined : currentData,
        error: postId ? error : new BackendError('notFound'),
        refetch,
    };
}
