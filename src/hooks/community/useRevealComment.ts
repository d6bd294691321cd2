import type { Comment } from '@contract/comments';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { FlatList, ViewToken } from 'react-native';
import type { PagedQuery } from './usePagedItems';

/** Brings a new comment into view. It is the last one, so that takes the remaining pages and a scroll to the end. */
export function useRevealComment({ error, hasNextPage, isFetching, fetchNextPage }: PagedQuery<Comment>) {
    const listRef = useRef<FlatList<Comment>>(null);
    const [targetId, setTargetId] = useState<string | null>(null);
    const shouldFetchNextPage = targetId !== null && hasNextPage && !isFetching && !error;

    useEffect(() => {
        if (shouldFetchNextPage) {
            fetchNextPage();
        }
    }, [fetchNextPage, shouldFetchNextPage]);

    // The list renders in batches, so its end moves several times.
    function handleContentSizeChange(_width: number, height: number) {
        if (targetId !== null) {
            listRef.current?.scrollToOffset({ offset: height });
        }
    }

    const handleViewableItemsChanged = useCallback(({ viewableItems }: { viewableItems: ViewToken<Comment>[] }) => {
        setTargetId((id) => (viewableItems.some(({ item }) => item.id === id) ? null : id));
    }, []);

    return {
        revealComment: setTargetId,
        listProps: {
            ref: listRef,
            onContentSizeChange: handleContentSizeChange,
            onViewableItemsChanged: handleViewableItemsChanged,
        },
    };
}
