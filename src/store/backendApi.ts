import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import type { BackendError } from '@/services/backend/BackendError';
import { type BackendRequest, requestBackend } from '@/services/backend/requestBackend';
import type { Services } from '@/services/Services';

interface BackendQuery extends BackendRequest {
    /** Omits the session token. Set it on every request whose response does not depend on the member. */
    isAnonymous?: boolean;
}

const queryBackend: BaseQueryFn<BackendQuery, unknown, BackendError> = async (request, { extra }) => {
    const { backendUrl } = extra as Services;
    try {
        // RTK Query treats `undefined` data as a malformed result, so an empty response becomes `null`.
        return { data: (await requestBackend({ baseUrl: backendUrl, token: null }, request)) ?? null };
    } catch (error) {
        return { error: error as BackendError };
    }
};

/** Each area adds its endpoints with `backendApi.injectEndpoints`; a `query` returns a `BackendQuery`. */
export const backendApi = createApi({
    reducerPath: 'backend',
    baseQuery: queryBackend,
    endpoints: () => ({}),
});
