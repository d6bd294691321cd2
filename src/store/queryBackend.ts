import { BackendError, hasErrorCode } from '@/services/backend/BackendError';
import { type BackendRequest, requestBackend } from '@/services/backend/requestBackend';
import type { Services } from '@/services/Services';

/** Sends `request` and returns its outcome in the shape that RTK Query expects of a base query. */
export async function queryBackend({ backendUrl, network }: Services, token: string | null, request: BackendRequest) {
    try {
        // RTK Query treats `undefined` data as a malformed result, so an empty response becomes `null`.
        return { data: (await requestBackend({ baseUrl: backendUrl, token }, request)) ?? null };
    } catch (error) {
        // Checked only after a failure, so that a wrong report from the system never blocks a request.
        const isOffline = hasErrorCode(error, 'unreachable', 'timeout') && !(await network.isConnected());
        return { error: isOffline ? new BackendError('offline') : (error as BackendError) };
    }
}
