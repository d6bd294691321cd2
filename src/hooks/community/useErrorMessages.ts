import type { LengthRange } from '@contract/limits';
import { useTranslation } from 'react-i18next';
import { formatRequestError, formatTextIssue } from '@/content/errorMessages';
import { hasErrorCode } from '@/services/backend/BackendError';

export function useErrorMessages() {
    const { t } = useTranslation('errors');
    return {
        formatError: (error: unknown) => formatRequestError(error, t),
        /** For a post or comment, whose text stays in its draft. */
        formatDraftError: (error: unknown) =>
            hasErrorCode(error, 'offline') ? t('offlineDraftKept') : formatRequestError(error, t),
        formatIssue: (issueCode: string, length: LengthRange) => formatTextIssue(issueCode, length, t),
    };
}
