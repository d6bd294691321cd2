import type { Page } from '@contract/paging';
import { type Post, postPageSchema } from '@contract/posts';
import { includesItem, removeItem, replaceItem } from '@/services/community/pages';
import { storedFeed } from '@/services/community/storedCommunity';
import type { Services } from '@/services/Services';
import type { AppThunk } from '../appStore';
import { backendApi } from '../backendApi';
import { CURSOR_PAGING } from './endpointOptions';

const feedApi = backendApi.injectEndpoints({
    endpoints: (build) => ({
        getFeed: build.infiniteQuery<Page<Post>, { tag?: string }, string>({
            infiniteQueryOptions: CURSOR_PAGING,
            async queryFn({ queryArg: { tag }, pageParam: cursor }, { extra, signal }, _options, baseQuery) {
                const { data, error } = await baseQuery({
                    path: '/posts',
                    params: { tag, cursor },
                    responseSchema: postPageSchema,
                });
                if (error) {
                    return { error };
                }
                const page = data as Page<Post>;
                // A change of session aborts the query; its page belongs to the previous member.
                if (tag === undefined && cursor === CURSOR_PAGING.initialPageParam && !signal.aborted) {
                    // A failed write only leaves an older page for offline use.
                    storedFeed.write((extra as Services).storage, page.items).catch(() => {});
                }
                return { data: page };
            },
            providesTags: ['Feed'],
        }),
        getStoredFeed: build.query<Post[] | null, void>({
            queryFn: async (_argument, { extra }) => ({
                data: await storedFeed.read((extra as Services).storage).catch(() => null),
            }),
        }),
    }),
});

/** Applies `update` to the unfiltered feed and to each cached feed of a tag. */
function updateFeeds(update: (pages: Page<Post>[]) => void): AppThunk {
    return (dispatch, getState) => {
        for (const filter of feedApi.util.selectCachedArgsForQuery(getState(), 'getFeed')) {
            dispatch(feedApi.util.updateQueryData('getFeed', filter, ({ pages }) => update(pages)));
        }
    };
}

export function addToFeed(post: Post) {
    return feedApi.util.updateQueryData('getFeed', {}, ({ pages }) => {
        if (!includesItem(pages, post.id)) {
            pages[0].items.unshift(post);
        }
    });
}

export function replaceInFeeds(post: Post): AppThunk {
    return updateFeeds((pages) => replaceItem(pages, post));
}

export function removeFromFeeds(postId: string): AppThunk {
    return updateFeeds((pages) => removeItem(pages, postId));
}

export const { useGetFeedInfiniteQuery, useGetStoredFeedQuery } = feedApi;
