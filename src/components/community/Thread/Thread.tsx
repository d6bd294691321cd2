import type { Comment } from '@contract/comments';
import type { Post } from '@contract/posts';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '@/components/ui/AppText/AppText';
import { usePagedItems } from '@/hooks/community/usePagedItems';
import { REFETCH_OPTIONS } from '@/hooks/community/useRefetch';
import { useRevealComment } from '@/hooks/community/useRevealComment';
import { useNow } from '@/hooks/useNow';
import { useListCommentsInfiniteQuery } from '@/store/community/commentsApi';
import CommentBox from '../CommentBox/CommentBox';
import CommentCard from '../CommentCard/CommentCard';
import type { CommentFormHandle } from '../CommentForm/CommentForm';
import PagedList from '../PagedList/PagedList';
import PostContent from '../PostContent/PostContent';
import { styles } from './Thread.styles';

interface ThreadProps {
    post: Post;
    commentFormRef: Ref<CommentFormHandle>;
    onOpenMenu: (content: Post | Comment) => void;
    onRefresh: () => void;
}

/** A post, its comments and the comment box, which stays above the keyboard. */
export default function Thread({ post, commentFormRef, onOpenMenu, onRefresh }: ThreadProps) {
    const { t } = useTranslation('community');
    const insets = useSafeAreaInsets();
    const now = useNow();
    const query = useListCommentsInfiniteQuery(post.id, REFETCH_OPTIONS);
    const comments = usePagedItems(query);
    const { revealComment, listProps } = useRevealComment(query);
    // The count includes the comments of blocked members, which the list omits.
    const hasBlockedCommentsOnly = query.status === 'fulfilled' && comments?.length === 0 && post.commentCount > 0;

    return (
        // The view measures itself from its parent, which starts below the top inset.
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={insets.top} style={styles.container}>
            <PagedList
                {...listProps}
                query={query}
                items={comments}
                getKey={(comment) => comment.id}
                renderItem={({ item }) => <CommentCard comment={item} now={now} onOpenMenu={onOpenMenu} />}
                header={<PostContent post={post} now={now} onOpenMenu={onOpenMenu} />}
                onRefresh={onRefresh}
                emptyState={
                    <AppText tone="secondary" style={styles.emptyMessage}>
                        {hasBlockedCommentsOnly ? t('comments.allBlocked') : t('comments.empty')}
                    </AppText>
                }
            />
            <CommentBox
                ref={commentFormRef}
                postId={post.id}
                isClosed={post.status !== 'visible'}
                comments={comments}
                onCreated={revealComment}
            />
        </KeyboardAvoidingView>
    );
}
