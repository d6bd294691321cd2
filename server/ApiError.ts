import type { ErrorCode } from '@contract/errors';
import { HOURLY_LIMITS, MAX_BLOCK_COUNT, MAX_PASSKEY_COUNT } from '@contract/limits';

const DEFAULT_MESSAGES: Record<ErrorCode, string> = {
    invalidRequest: 'The request is not valid.',
    emailInvalid: 'That is not an e-mail address.',
    nicknameInvalid: 'That nickname cannot be used.',
    codeWrong: 'That code is not right.',
    codeExpired: 'That code has expired. Ask for a new one.',
    codeExhausted: 'That code was tried too often. Ask for a new one.',
    passkeyRejected: 'The passkey could not be verified. Try again.',
    passkeyUnknown: 'That passkey no longer belongs to an account. Sign in by e-mail.',
    signInRequired: 'Sign in to continue.',
    banned: 'This account is banned. You can read, but not write.',
    nicknameRequired: 'Choose a nickname first.',
    notAuthor: 'Only the author can change this.',
    notModerator: 'Only a moderator can do this.',
    contentHidden: 'This is hidden because it was reported.',
    cannotReportOwn: 'You cannot report your own post or comment.',
    cannotBlockSelf: 'You cannot block yourself.',
    cannotBanModerator: 'A moderator cannot be banned.',
    notFound: 'Not found.',
    nicknameTaken: 'That nickname is taken.',
    idConflict: 'That id is already in use.',
    passkeyListFull: `An account can have ${MAX_PASSKEY_COUNT} passkeys. Remove one first.`,
    blockListFull: `You can block ${MAX_BLOCK_COUNT} members. Unblock one first.`,
    contentDeleted: 'This was deleted.',
    requestTooLarge: 'The request is too large.',
    postRateLimited: `You can write ${HOURLY_LIMITS.posts} posts an hour. Try again later.`,
    commentRateLimited: `You can write ${HOURLY_LIMITS.comments} comments an hour. Try again later.`,
    reportRateLimited: `You can send ${HOURLY_LIMITS.reports} reports an hour. Try again later.`,
    mailRateLimited: 'Too many codes were sent to this address. Try again later.',
    codeRateLimited: 'Too many wrong codes were entered for this address. Try again later.',
    networkRateLimited: 'Too many sign-in requests came from this network. Try again later.',
    internalError: 'Something went wrong on the server.',
    mailFailed: 'The e-mail could not be sent. Check the address, or try again later.',
    serviceUnavailable: 'The server is briefly unavailable. Try again in a moment.',
};

/** An error that the client receives as `{code, message}`. */
export class ApiError extends Error {
    readonly code: ErrorCode;
    readonly retryAfterSeconds: number | undefined;

    constructor(code: ErrorCode, options: { message?: string; retryAfterSeconds?: number; cause?: unknown } = {}) {
        super(options.message ?? DEFAULT_MESSAGES[code], { cause: options.cause });
        this.code = code;
        this.retryAfterSeconds = options.retryAfterSeconds;
    }
}
