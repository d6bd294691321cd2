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

export function hasErrorCode(error: unknown, ...codes: BackendErrorCode[]): boolean {
    return error instanceof BackendError && codes.includes(error.code);
}

/** Whether the same request may succeed later, once the connection or the server is back. */
export function isTransientError(error: unknown): boolean {
    return hasErrorCode(
        error,
        'offline',
        'unreachable',
        'timeout',
        'invalidResponse',
        'serviceUnavailable',
        'internalError',
    );
}
