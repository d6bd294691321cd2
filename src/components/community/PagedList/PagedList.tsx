import { type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type FlatListProps, RefreshControl, View } from 'react-native';
import { styles as floatingButtonStyles } from '@/components/library/FloatingButton/FloatingButton.styles';
import Button from '@/components/ui/Button/Button';
import LoadingState from '@/components/ui/LoadingState/LoadingState';
import { styles as scrollBodyStyles } from '@/components/ui/ScrollBody/ScrollBody.styles';
import type { PagedQuery } from '@/hooks/community/usePagedItems';
import { useAutomaticRetry } from '@/hooks/community/useRefetch';
import { Colors } from '@/Theme';
import ErrorBanner from '../ErrorBanner/ErrorBanner';
import RequestFailure from '../RequestFailure/RequestFailure';
import { styles } from './PagedList.styles';

interface PagedListProps<Item> extends Pick<
    FlatListProps<Item>,
    'renderItem' | 'onContentSizeChange' | 'onViewableItemsChanged'
> {
    ref?: Ref<FlatList<Item>>;
    query: PagedQuery<Item>;
    /** `undefined` while there is nothing to show yet. */
    items: Item[] | undefined;
    getKey: (item: Item) => string;
    emptyState: ReactNode;
    header?: ReactNode;
    /** Also called on pull to refresh, for the other data on the screen. */
    onRefresh?: () => void;
    hasFloatingButton?: boolean;
}

/** An endless list from the server, with pull to refresh and its loading, failure and offline states. */
export default function PagedList<Item>({
    query,
    items,
    getKey,
    emptyState,
    header,
    onRefresh,
    hasFloatingButton,
    ...listProps
}: PagedListProps<Item>) {
    const { t } = useTranslation('community');
    const [isRefreshing, setIsRefreshing] = useState(false);
    const { error, hasNextPage, isFetching, fetchNextPage, refetch } = query;
    const hasContent = items !== undefined || header !== undefined;
    useAutomaticRetry(error, refetch);

    async function handleRefresh() {
        setIsRefreshing(true);
        onRefresh?.();
        await refetch({ refetchCachedPages: false });
        setIsRefreshing(false);
    }

    function handleEndReached() {
        if (hasNextPage && !error) {
            fetchNextPage();
        }
    }

    if (error && !hasContent) {
        return <RequestFailure error={error} onRetry={refetch} />;
    }
    return (
        <>
            <ErrorBanner error={error} onRetry={() => refetch()} />
            <FlatList
                {...listProps}
                data={items}
                keyExtractor={getKey}
                onEndReached={handleEndReached}
                keyboardDismissMode="interactive"
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[scrollBodyStyles.content, hasFloatingButton && floatingButtonStyles.clearance]}
                refreshControl={
                    <RefreshControl
                        refreshing={isRefreshing}
                        onRefresh={handleRefresh}
                        tintColor={Colors.accent}
                        colors={[Colors.accent]}
                        progressBackgroundColor={Colors.bar}
                    />
                }
                ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
                ListEmptyComponent={<View style={styles.empty}>{items ? emptyState : !error && <LoadingState />}</View>}
                ListFooterComponent={
                    // `onEndReached` does not fire again when its request was skipped during a refetch.
                    hasNextPage ? (
                        <Button
                            label={t('showMore')}
                            variant="secondary"
                            isBusy={isFetching}
                            onPress={() => fetchNextPage()}
                        />
                    ) : null
                }
            />
        </>
    );
}
