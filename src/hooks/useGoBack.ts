import { type Href, useRouter } from 'expo-router';

/** A screen opened from a deep link has no history, so it goes to `parentHref` instead. */
export function useGoBack(parentHref: Href = '/'): () => void {
    const router = useRouter();
    return () => (router.canGoBack() ? router.back() : router.replace(parentHref));
}
