import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import { type BackendError, hasErrorCode } from '@/services/backend/BackendError';
import type { BackendRequest } from '@/services/backend/requestBackend';
import type { Services } from '@/services/Services';
import { expireToken, type SessionState } from './community/sessionSlice';
import { queryBackend } from './queryBackend';

const queryWithToken: BaseQueryFn<BackendRequest, unknown, BackendError> = async (
    request,
    { dispatch, getState, extra },
) => {
    const { session } = getState() as { session: SessionState };
    const token = session.current?.token ?? null;
    const result = await queryBackend(extra as Services, token, request);
    if (token !== null && hasErrorCode(result.error, 'signInRequired')) {
        dispatch(expireToken(token));
    }
    return result;
};

export const CACHE_TAGS = ['Member', 'Passkeys', 'Blocks', 'Feed', 'Thread', 'Moderation'] as const;

/** For endpoints that depend on the member. A change of session aborts their requests and empties their cache. */
export const backendApi = createApi({
    reducerPath: 'backend',
    baseQuery: queryWithToken,
    tagTypes: CACHE_TAGS,
    // By default, one slow request would delay the refetch of every list after a write.
    invalidationBehavior: 'immediately',
    endpoints: () => ({}),
});
