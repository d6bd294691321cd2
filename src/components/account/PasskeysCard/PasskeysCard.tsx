import type { Passkey } from '@contract/passkeys';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionRow from '@/components/community/ActionRow/ActionRow';
import RequestDialog from '@/components/community/RequestDialog/RequestDialog';
import Card from '@/components/ui/Card/Card';
import { formatTimestampDate } from '@/content/timestampFormat';
import { usePasskeyCreation } from '@/hooks/community/usePasskeys';
import { REFETCH_OPTIONS } from '@/hooks/community/useRefetch';
import { useLanguage } from '@/hooks/useLanguage';
import { useServices } from '@/hooks/useServices';
import { useListPasskeysQuery, useRemovePasskeyMutation } from '@/store/community/accountApi';
import AccountList from '../AccountList/AccountList';
import PasskeyButton from '../PasskeyButton/PasskeyButton';

export default function PasskeysCard() {
    const { t } = useTranslation('account');
    const language = useLanguage();
    const { passkeys } = useServices();
    const query = useListPasskeysQuery(undefined, REFETCH_OPTIONS);
    const creation = usePasskeyCreation();
    const [removePasskey] = useRemovePasskeyMutation();
    const [selectedId, setSelectedId] = useState<string | null>(null);

    function renderPasskey({ id, createdAt, lastUsedAt }: Passkey) {
        return (
            <ActionRow
                key={id}
                title={t('passkeys.addedOn', { date: formatTimestampDate(createdAt, language) })}
                description={
                    lastUsedAt
                        ? t('passkeys.lastUsed', { date: formatTimestampDate(lastUsedAt, language) })
                        : t('passkeys.neverUsed')
                }
                actionLabel={t('passkeys.remove.action')}
                onAction={() => setSelectedId(id)}
            />
        );
    }

    return (
        <Card title={t('passkeys.title')}>
            <AccountList
                query={query}
                emptyMessage={passkeys.isSupported() ? t('passkeys.description') : t('passkeys.unsupported')}
                renderRow={renderPasskey}
            />
            <PasskeyButton label={t('passkeys.add')} variant="secondary" ceremony={creation} />
            <RequestDialog
                isOpen={selectedId !== null}
                title={t('passkeys.remove.title')}
                message={t('passkeys.remove.message')}
                confirmLabel={t('passkeys.remove.action')}
                successMessage={t('passkeys.remove.done')}
                sendRequest={async () => selectedId && removePasskey(selectedId).unwrap()}
                onClose={() => setSelectedId(null)}
            />
        </Card>
    );
}
