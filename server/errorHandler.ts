import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ERROR_STATUSES, type ErrorCode, type ErrorResponse } from '@contract/errors';
import { ApiError } from './ApiError';
import { StoreUnavailableError } from './store/store';

const ERROR_CODES_BY_FIELD_PATH: Partial<Record<string, ErrorCode>> = {
    '/email': 'emailInvalid',
    '/code': 'codeWrong',
    '/nickname': 'nicknameInvalid',
};

function convertToApiError(error: Error & Partial<FastifyError>): ApiError {
    if (error instanceof ApiError) {
        return error;
    }
    if (error.validation) {
        const [{ instancePath, message }] = error.validation;
        return new ApiError(ERROR_CODES_BY_FIELD_PATH[instancePath] ?? 'invalidRequest', {
            message: `${error.validationContext}${instancePath}: ${message}`,
        });
    }
    if (error.statusCode === 413) {
        return new ApiError('requestTooLarge');
    }
    if (error.statusCode !== undefined && error.statusCode < 500) {
        return new ApiError('invalidRequest', { message: error.message });
    }
    const code = error instanceof StoreUnavailableError ? 'serviceUnavailable' : 'internalError';
    return new ApiError(code, { cause: error });
}

export function handleError(error: Error, request: FastifyRequest, reply: FastifyReply): void {
    const { code, message, retryAfterSeconds, cause } = convertToApiError(error);
    if (cause instanceof Error) {
        // Only the stack: other properties of a database error quote row values, such as e-mail addresses.
        request.log.error({ stack: cause.stack }, code);
    }
    if (retryAfterSeconds !== undefined) {
        reply.header('Retry-After', retryAfterSeconds);
    }
    reply.code(ERROR_STATUSES[code]).send({ code, message } satisfies ErrorResponse);
}
