import type { Post } from '@contract/posts';
import type { ReactNode } from 'react';
import LoadingState from '@/components/ui/LoadingState/LoadingState';
import { useRoutePost } from '@/hooks/community/useRoutePost';
import RequestFailure from '../RequestFailure/RequestFailure';

interface PostGateProps {
    children: (post: Post, refetchPost: () => void) => ReactNode;
}

/** Renders `children` once the post that the route names is available. */
export default function PostGate({ children }: PostGateProps) {
    const { post, error, refetch } = useRoutePost();

    if (post) {
        return children(post, refetch);
    }
    return error ? <RequestFailure error={error} onRetry={refetch} /> : <LoadingState />;
}
