import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button/Button';
import EmptyState from '@/components/ui/EmptyState/EmptyState';
import { useErrorMessages } from '@/hooks/community/useErrorMessages';
import { isTransientError } from '@/services/backend/BackendError';

interface RequestFailureProps {
    error: unknown;
    onRetry: () => void;
    /** The `Button` to offer when a retry would not help. */
    children?: ReactNode;
}

/** Fills a screen whose request failed before it had any data. */
export default function RequestFailure({ error, onRetry, children }: RequestFailureProps) {
    const { t } = useTranslation(['community', 'common']);
    const message = useErrorMessages().formatError(error);

    if (!isTransientError(error)) {
        return (
            <EmptyState icon="eye-off-outline" title={t('connection.refusedTitle')} message={message}>
                {children}
            </EmptyState>
        );
    }
    return (
        <EmptyState icon="cloud-offline-outline" title={t('connection.failedTitle')} message={message}>
            <Button label={t('common:retry')} variant="secondary" onPress={() => onRetry()} />
        </EmptyState>
    );
}
