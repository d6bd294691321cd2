import type { Post } from '@contract/posts';

const MAX_LISTED_TAG_COUNT = 20;

/** The tags of `posts`, most used first. */
export function listFrequentTags(posts: Post[]): string[] {
    const postCounts = new Map<string, number>();
    for (const tag of posts.flatMap((post) => post.tags)) {
        postCounts.set(tag, (postCounts.get(tag) ?? 0) + 1);
    }
    return [...postCounts]
        .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
        .slice(0, MAX_LISTED_TAG_COUNT)
        .map(([tag]) => tag);
}
