import type { Page } from '@contract/paging';
import { useMemo } from 'react';

/** The part of an infinite query's result that lists use. */
export interface PagedQuery<Item> {
    currentData?: { pages: Page<Item>[] };
    error?: unknown;
    hasNextPage: boolean;
    isFetching: boolean;
    fetchNextPage: () => unknown;
    refetch: (options?: { refetchCachedPages?: boolean }) => PromiseLike<unknown>;
}

/** The items of all fetched pages; `undefined` until the first page arrives. */
export function usePagedItems<Item>({ currentData }: PagedQuery<Item>): Item[] | undefined {
    return useMemo(() => currentData?.pages.flatMap((page) => page.items), [currentData]);
}
