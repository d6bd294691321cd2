import type { QueueState } from '@contract/moderation';
import { useTranslation } from 'react-i18next';
import PagedList from '@/components/community/PagedList/PagedList';
import EmptyState from '@/components/ui/EmptyState/EmptyState';
import { usePagedItems } from '@/hooks/community/usePagedItems';
import { REFETCH_OPTIONS } from '@/hooks/community/useRefetch';
import { useListQueueInfiniteQuery } from '@/store/community/moderationApi';
import QueueCard from '../QueueCard/QueueCard';

interface QueueListProps {
    state: QueueState;
}

export default function QueueList({ state }: QueueListProps) {
    const { t } = useTranslation('community');
    const query = useListQueueInfiniteQuery(state, REFETCH_OPTIONS);
    const items = usePagedItems(query);

    return (
        <PagedList
            query={query}
            items={items}
            getKey={(item) => `${item.targetType}/${item.targetId}`}
            renderItem={({ item }) => <QueueCard item={item} state={state} />}
            emptyState={
                <EmptyState
                    icon="shield-checkmark-outline"
                    title={t(`moderation.lists.${state}.emptyTitle`)}
                    message={t(`moderation.lists.${state}.emptyMessage`)}
                />
            }
        />
    );
}
