import type { ErrorCode } from '@contract/errors';

/** The server's codes, and the failures in which the app received no valid response. */
export type BackendErrorCode = ErrorCode | 'offline' | 'unreachable' | 'timeout' | 'invalidResponse';

export class BackendError extends Error {
    override readonly name = 'BackendError';

    constructor(
        readonly code: BackendErrorCode,
        /** The `Retry-After` header of a 429 response. */
        readonly retryAfterSeconds: number | null = null,
    ) {
        super(`The backend request failed with code ${code}`);
    }
}
