import type { Comment } from '@contract/comments';
import type { Post } from '@contract/posts';
import { useRouter } from 'expo-router';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import Screen from '@/components/ui/Screen/Screen';
import TopBar from '@/components/ui/TopBar/TopBar';
import { useGoBack } from '@/hooks/useGoBack';
import type { CommentFormHandle } from '../CommentForm/CommentForm';
import ContentMenu, { type ContentMenuHandle } from '../ContentMenu/ContentMenu';
import PostGate from '../PostGate/PostGate';
import Thread from '../Thread/Thread';

export default function PostScreen() {
    const { t } = useTranslation('community');
    const router = useRouter();
    const goBack = useGoBack('/community');
    const menuRef = useRef<ContentMenuHandle>(null);
    const commentFormRef = useRef<CommentFormHandle>(null);
    const handleOpenMenu = useCallback((content: Post | Comment) => menuRef.current?.open(content), []);

    return (
        <Screen>
            <TopBar title={t('post.title')} onBack={goBack} />
            <PostGate>
                {(post, refetchPost) => (
                    <Thread
                        post={post}
                        commentFormRef={commentFormRef}
                        onOpenMenu={handleOpenMenu}
                        onRefresh={refetchPost}
                    />
                )}
            </PostGate>
            {/* Outside the gate, which reloads on sign-in, so that a guest's report can resume. */}
            <ContentMenu
                ref={menuRef}
                onEditPost={(post) => router.navigate(`/community/edit/${post.id}`)}
                onEditComment={(comment) => commentFormRef.current?.startEditing(comment)}
                onPostRemoved={goBack}
            />
        </Screen>
    );
}
