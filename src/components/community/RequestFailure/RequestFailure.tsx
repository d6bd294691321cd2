import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button/Button';
import EmptyState from '@/components/ui/EmptyState/EmptyState';
import { useErrorMessages } from '@/hooks/community/useErrorMessages';
import { isTransientError } from '@/services/backend/BackendError';

interface RequestFailureProps {
    error: unknown;
    onRetry: () => void;
}

/** Fills a screen whose request failed before it had any data. */
export default function RequestFailure({ error, onRetry }: RequestFailureProps) {
    const { t } = useTranslation(['community', 'common']);
    const message = useErrorMessages().formatError(error);

    if (!isTransientError(error)) {
        return <EmptyState icon="eye-off-outline" title={t('connection.refusedTitle')} message={message} />;
    }
    return (
        <EmptyState icon="cloud-offline-outline" title={t('connection.failedTitle')} message={message}>
            <Button label={t('common:retry')} variant="secondary" onPress={() => onRetry()} />
        </EmptyState>
    );
}
