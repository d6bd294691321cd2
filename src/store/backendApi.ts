import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import { BackendError, hasErrorCode } from '@/services/backend/BackendError';
import { type BackendRequest, requestBackend } from '@/services/backend/requestBackend';
import type { Services } from '@/services/Services';
import { expireToken, type SessionState } from './community/sessionSlice';

interface BackendQuery extends BackendRequest {
    /** Omits the session token. Set it on every request whose response does not depend on the member. */
    isAnonymous?: boolean;
}

const queryBackend: BaseQueryFn<BackendQuery, unknown, BackendError> = async (
    request,
    { dispatch, getState, extra },
) => {
    const { backendUrl, network } = extra as Services;
    const { session } = getState() as { session: SessionState };
    const token = request.isAnonymous ? null : (session.current?.token ?? null);
    try {
        // RTK Query treats `undefined` data as a malformed result, so an empty response becomes `null`.
        return { data: (await requestBackend({ baseUrl: backendUrl, token }, request)) ?? null };
    } catch (error) {
        if (token !== null && hasErrorCode(error, 'signInRequired')) {
            dispatch(expireToken(token));
        }
        // Checked only after a failure, so that a wrong report from the system never blocks a request.
        const isOffline = hasErrorCode(error, 'unreachable', 'timeout') && !(await network.isConnected());
        return { error: isOffline ? new BackendError('offline') : (error as BackendError) };
    }
};

export const CACHE_TAGS = ['Member', 'Passkeys', 'Blocks', 'Feed', 'Thread', 'Moderation'] as const;

/** Each area adds its endpoints with `backendApi.injectEndpoints`; a `query` returns a `BackendQuery`. */
export const backendApi = createApi({
    reducerPath: 'backend',
    baseQuery: queryBackend,
    tagTypes: CACHE_TAGS,
    endpoints: () => ({}),
});
