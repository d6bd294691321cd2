import type { Ban } from '@contract/moderation';
import { useTranslation } from 'react-i18next';
import type { ListRenderItemInfo } from 'react-native';
import ActionRow from '@/components/community/ActionRow/ActionRow';
import PagedList from '@/components/community/PagedList/PagedList';
import Card from '@/components/ui/Card/Card';
import EmptyState from '@/components/ui/EmptyState/EmptyState';
import { formatTimestampDate } from '@/content/timestampFormat';
import { usePagedItems } from '@/hooks/community/usePagedItems';
import { REFETCH_OPTIONS } from '@/hooks/community/useRefetch';
import { useRequestToast } from '@/hooks/community/useRequestToast';
import { useLanguage } from '@/hooks/useLanguage';
import { useListBansInfiniteQuery, useSetBannedMutation } from '@/store/community/moderationApi';

export default function BanList() {
    const { t } = useTranslation('community');
    const language = useLanguage();
    const showOutcome = useRequestToast();
    const query = useListBansInfiniteQuery(undefined, REFETCH_OPTIONS);
    const bans = usePagedItems(query);
    const [setBanned] = useSetBannedMutation();

    function renderBan({ item: { memberId, nickname, createdAt } }: ListRenderItemInfo<Ban>) {
        return (
            <Card>
                <ActionRow
                    title={nickname ?? t('moderation.deletedAccount')}
                    description={t('moderation.bannedOn', { date: formatTimestampDate(createdAt, language) })}
                    actionLabel={t('moderation.liftBan.action')}
                    onAction={() =>
                        showOutcome(setBanned({ memberId, isBanned: false }).unwrap(), t('moderation.liftBan.done'))
                    }
                />
            </Card>
        );
    }

    return (
        <PagedList
            query={query}
            items={bans}
            getKey={(ban) => ban.memberId}
            renderItem={renderBan}
            emptyState={
                <EmptyState
                    icon="people-outline"
                    title={t('moderation.lists.bans.emptyTitle')}
                    message={t('moderation.lists.bans.emptyMessage')}
                />
            }
        />
    );
}
