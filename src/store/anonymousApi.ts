import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import type { BackendError } from '@/services/backend/BackendError';
import type { BackendRequest } from '@/services/backend/requestBackend';
import type { Services } from '@/services/Services';
import { queryBackend } from './queryBackend';

const queryWithoutToken: BaseQueryFn<BackendRequest, unknown, BackendError> = (request, { extra }) =>
    queryBackend(extra as Services, null, request);

/** For endpoints that do not depend on the member. They carry no token, and a change of session does not abort them. */
export const anonymousApi = createApi({
    reducerPath: 'anonymousBackend',
    baseQuery: queryWithoutToken,
    endpoints: () => ({}),
});
