import type { LengthRange } from '@contract/limits';
import type { TFunction } from 'i18next';
import { BackendError } from '@/services/backend/BackendError';
import { PasskeyError } from '@/services/passkeys/PasskeyAuthenticator';

/** Translates the failure of a request or of a passkey prompt. A 429 also says when to try again. */
export function formatRequestError(error: unknown, t: TFunction<'errors'>): string {
    if (error instanceof PasskeyError) {
        return t(`request.${error.code}`);
    }
    if (!(error instanceof BackendError)) {
        return t('unexpected');
    }
    const message = t(`request.${error.code}`);
    return error.retryAfterSeconds === null
        ? message
        : t('retryAfter', { message, count: Math.ceil(error.retryAfterSeconds / 60) });
}

/** Translates an issue code of the contract's `createTextSchema`. */
export function formatTextIssue(issueCode: string, { min, max }: LengthRange, t: TFunction<'errors'>): string {
    switch (issueCode) {
        case 'too_small':
            return min === 1 ? t('text.empty') : t('text.tooShort', { min });
        case 'too_big':
            return t('text.tooLong', { max });
        default:
            return t('text.invalidCharacter');
    }
}
