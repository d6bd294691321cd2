import type { BlockedMember } from '@contract/blocks';
import { useTranslation } from 'react-i18next';
import ActionRow from '@/components/community/ActionRow/ActionRow';
import Card from '@/components/ui/Card/Card';
import { REFETCH_OPTIONS } from '@/hooks/community/useRefetch';
import { useRequestToast } from '@/hooks/community/useRequestToast';
import { useListBlocksQuery, useSetBlockedMutation } from '@/store/community/accountApi';
import AccountList from '../AccountList/AccountList';

export default function BlockedMembersCard() {
    const { t } = useTranslation('account');
    const showOutcome = useRequestToast();
    const query = useListBlocksQuery(undefined, REFETCH_OPTIONS);
    const [setBlocked] = useSetBlockedMutation();

    function renderMember({ memberId, nickname }: BlockedMember) {
        return (
            <ActionRow
                key={memberId}
                title={nickname ?? t('nickname.none')}
                actionLabel={t('blocks.unblock')}
                onAction={() => showOutcome(setBlocked({ memberId, isBlocked: false }).unwrap(), t('blocks.unblocked'))}
            />
        );
    }

    return (
        <Card title={t('blocks.title')}>
            <AccountList query={query} emptyMessage={t('blocks.empty')} renderRow={renderMember} />
        </Card>
    );
}
