import { errorResponseSchema } from '@contract/errors';
import axios, { type AxiosResponse } from 'axios';
import type { z } from 'zod';
import { BackendError } from './BackendError';

const TIMEOUT_MS = 10_000;
const NO_CONTENT_STATUS = 204;

interface BackendConnection {
    /** `null` when the build has no server address. */
    baseUrl: string | null;
    token: string | null;
}

export interface BackendRequest<Response = unknown> {
    /** Defaults to `GET`. */
    method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
    path: string;
    params?: Record<string, string | number | undefined>;
    body?: unknown;
    /** The schema in contract/ that a successful response must match. */
    responseSchema: z.ZodType<Response>;
}

function readErrorResponse(response: AxiosResponse): BackendError {
    const result = errorResponseSchema.safeParse(response.data);
    if (!result.success) {
        // A proxy in front of a stopped server answers with a 5xx page of its own.
        return new BackendError(response.status >= 500 ? 'unreachable' : 'invalidResponse');
    }
    return new BackendError(result.data.code, Number(response.headers['retry-after']) || null);
}

function toBackendError(error: unknown): BackendError {
    if (!axios.isAxiosError(error)) {
        return new BackendError('unreachable');
    }
    if (error.response) {
        return readErrorResponse(error.response);
    }
    return new BackendError(error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable');
}

/** Sends one request and validates its response. Rejects with a `BackendError` and nothing else. */
export async function requestBackend<Response>(
    { baseUrl, token }: BackendConnection,
    { method = 'GET', path, params, body, responseSchema }: BackendRequest<Response>,
): Promise<Response> {
    if (baseUrl === null) {
        throw new BackendError('unreachable');
    }
    const response = await axios
        .request({
            baseURL: baseUrl,
            url: path,
            method,
            params,
            data: body,
            headers: {
                // axios omits a header whose value is `false`. It would label an absent body as a form.
                'Content-Type': body !== undefined && 'application/json',
                Authorization: token !== null && `Bearer ${token}`,
            },
            timeout: TIMEOUT_MS,
            transitional: { clarifyTimeoutError: true },
        })
        .catch((error: unknown) => {
            throw toBackendError(error);
        });
    const result = responseSchema.safeParse(response.status === NO_CONTENT_STATUS ? undefined : response.data);
    if (!result.success) {
        throw new BackendError('invalidResponse');
    }
    return result.data;
}
