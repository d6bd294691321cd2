import { z } from 'zod';

/** Every error code, with its HTTP status. Each 429 carries a `Retry-After` header in seconds. */
export const ERROR_STATUSES = {
    invalidRequest: 400,
    emailInvalid: 400,
    nicknameInvalid: 400,
    codeWrong: 400,
    /** The code timed out, was used, or was never requested. */
    codeExpired: 400,
    /** The code had too many wrong attempts; a new one is needed. */
    codeExhausted: 400,
    passkeyRejected: 400,
    /** The passkey was removed from its account, or the account was deleted. */
    passkeyUnknown: 400,
    /** The token is missing, expired or revoked. The only 401. */
    signInRequired: 401,
    banned: 403,
    nicknameRequired: 403,
    notAuthor: 403,
    notModerator: 403,
    contentHidden: 403,
    cannotReportOwn: 403,
    cannotBlockSelf: 403,
    cannotBanModerator: 403,
    notFound: 404,
    nicknameTaken: 409,
    /** The id belongs to a post or comment with another author or other content. */
    idConflict: 409,
    passkeyListFull: 409,
    blockListFull: 409,
    contentDeleted: 410,
    requestTooLarge: 413,
    postRateLimited: 429,
    commentRateLimited: 429,
    reportRateLimited: 429,
    mailRateLimited: 429,
    codeRateLimited: 429,
    /** Too many sign-in requests from one IP address. */
    networkRateLimited: 429,
    internalError: 500,
    mailFailed: 502,
    serviceUnavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;
export const ERROR_CODES = Object.keys(ERROR_STATUSES) as ErrorCode[];

export const errorResponseSchema = z.object({ code: z.enum(ERROR_CODES), message: z.string() });
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
