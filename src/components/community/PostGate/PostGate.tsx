import type { Post } from '@contract/posts';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button/Button';
import LoadingState from '@/components/ui/LoadingState/LoadingState';
import { useRoutePost } from '@/hooks/community/useRoutePost';
import RequestFailure from '../RequestFailure/RequestFailure';

interface PostGateProps {
    children: (post: Post, refetchPost: () => void) => ReactNode;
}

/** Renders `children` once the post that the route names is available. */
export default function PostGate({ children }: PostGateProps) {
    const { t } = useTranslation('community');
    const router = useRouter();
    const { post, error, refetch } = useRoutePost();

    if (post) {
        return children(post, refetch);
    }
    if (!error) {
        return <LoadingState />;
    }
    return (
        <RequestFailure error={error} onRetry={refetch}>
            <Button label={t('post.openFeed')} variant="secondary" onPress={() => router.dismissTo('/community')} />
        </RequestFailure>
    );
}
