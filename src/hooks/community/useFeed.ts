import { useMemo } from 'react';
import { listFrequentTags } from '@/services/community/feedTags';
import { useGetFeedInfiniteQuery, useGetStoredFeedQuery } from '@/store/community/feedApi';
import { usePagedItems } from './usePagedItems';
import { REFETCH_OPTIONS } from './useRefetch';

/** Until the server answers, `posts` are the matching ones already on the device, or `undefined` without any. */
export function useFeed(tag: string | undefined) {
    const query = useGetFeedInfiniteQuery({ tag }, REFETCH_OPTIONS);
    const fetchedPosts = usePagedItems(query);
    const unfilteredPosts = usePagedItems(useGetFeedInfiniteQuery({}));
    const { currentData: storedPosts } = useGetStoredFeedQuery();
    const localPosts = unfilteredPosts ?? storedPosts;

    const matchingLocalPosts = useMemo(() => {
        const posts = localPosts?.filter((post) => tag === undefined || post.tags.includes(tag));
        return posts?.length ? posts : undefined;
    }, [localPosts, tag]);
    const frequentTags = useMemo(() => listFrequentTags(localPosts ?? []), [localPosts]);

    return { query, posts: fetchedPosts ?? matchingLocalPosts, frequentTags };
}
