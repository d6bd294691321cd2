import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import AppText from '@/components/ui/AppText/AppText';
import { useErrorMessages } from '@/hooks/community/useErrorMessages';
import { useAutomaticRetry } from '@/hooks/community/useRefetch';
import { Colors } from '@/Theme';

interface AccountListProps<Item> {
    query: { currentData?: { items: Item[] }; error?: unknown; refetch: () => unknown };
    emptyMessage: string;
    renderRow: (item: Item) => ReactNode;
}

/** The rows of a short list from the server inside a card, or its loading, failure or empty state. */
export default function AccountList<Item>({
    query: { currentData, error, refetch },
    emptyMessage,
    renderRow,
}: AccountListProps<Item>) {
    const { t } = useTranslation();
    const { formatError } = useErrorMessages();
    useAutomaticRetry(error, refetch);

    if (currentData) {
        return currentData.items.length > 0 ? (
            currentData.items.map(renderRow)
        ) : (
            <AppText tone="secondary">{emptyMessage}</AppText>
        );
    }
    return error ? (
        <AppText role="alert" tone="error">
            {formatError(error)}
        </AppText>
    ) : (
        <ActivityIndicator aria-label={t('loading')} color={Colors.accent} />
    );
}
