import { emptyResponseSchema } from '@contract/common';
import type { Page } from '@contract/paging';
import { hasErrorCode } from '@/services/backend/BackendError';
import type { BackendRequest } from '@/services/backend/requestBackend';
import type { AppThunk } from '../appStore';
import type { CACHE_TAGS } from '../backendApi';

type CacheTag = (typeof CACHE_TAGS)[number];

/** The server reads an empty cursor as the first page. */
export const CURSOR_PAGING = {
    initialPageParam: '',
    getNextPageParam: (lastPage: Page<unknown>) => lastPage.nextCursor,
};

/** Invalidates `tags`, and the member too when a refusal shows that their role or ban has changed. */
export function invalidateAfterWrite(...tags: CacheTag[]) {
    return (_result: unknown, error: unknown): CacheTag[] =>
        hasErrorCode(error, 'banned', 'notModerator') ? [...tags, 'Member'] : tags;
}

interface RequestLifecycle<Data> {
    dispatch: (thunk: AppThunk) => void;
    queryFulfilled: Promise<{ data: Data }>;
}

/** An `onQueryStarted` handler that applies a response at once, since the refetch after a write may be slow or fail. */
export function dispatchOnSuccess<Data>(createThunk: (data: Data) => AppThunk) {
    return async (_argument: unknown, { dispatch, queryFulfilled }: RequestLifecycle<Data>): Promise<void> => {
        // The sender of the request shows its failure.
        const result = await queryFulfilled.catch(() => null);
        if (result) {
            dispatch(createThunk(result.data));
        }
    };
}

/** A request without a body, to which the server answers 204. */
export function createActionRequest(method: BackendRequest['method'], path: string): BackendRequest {
    return { method, path, responseSchema: emptyResponseSchema };
}
