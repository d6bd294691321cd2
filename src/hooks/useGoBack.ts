import { type Href, useRouter } from 'expo-router';
import { useCallback } from 'react';

/** A screen opened from a deep link has no history, so it goes to `parentHref` instead. */
export function useGoBack(parentHref: Href = '/'): () => void {
    const router = useRouter();
    return useCallback(() => (router.canGoBack() ? router.back() : router.replace(parentHref)), [parentHref, router]);
}
