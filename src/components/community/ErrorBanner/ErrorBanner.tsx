import { useTranslation } from 'react-i18next';
import { useErrorMessages } from '@/hooks/community/useErrorMessages';
import { useAppSelector } from '@/hooks/useAppStore';
import { hasErrorCode, isTransientError } from '@/services/backend/BackendError';
import PinnedBanner from '../PinnedBanner/PinnedBanner';

interface ErrorBannerProps {
    error: unknown;
    onRetry: () => void;
}

/** Says why the data below it may be out of date. Renders nothing while online and without an `error`. */
export default function ErrorBanner({ error, onRetry }: ErrorBannerProps) {
    const { t } = useTranslation(['community', 'common']);
    const { formatError } = useErrorMessages();
    const isOnline = useAppSelector((state) => state.backend.config.online);

    if (!isOnline || hasErrorCode(error, 'offline')) {
        return <PinnedBanner icon="cloud-offline-outline" message={t('connection.offline')} />;
    }
    if (!error) {
        return null;
    }
    return (
        <PinnedBanner
            icon="cloud-offline-outline"
            message={isTransientError(error) ? t('connection.unreachable') : formatError(error)}
            action={{ label: t('common:retry'), onPress: onRetry }}
        />
    );
}
