import type { Comment } from '@contract/comments';
import type { Post } from '@contract/posts';
import { useFocusEffect } from 'expo-router';
import { type Ref, useCallback, useImperativeHandle, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequireSignIn } from '@/hooks/community/useRequireSignIn';
import { useMember } from '@/hooks/community/useSession';
import { useSetBlockedMutation } from '@/store/community/accountApi';
import { useDeleteCommentMutation } from '@/store/community/commentsApi';
import { useDeletePostMutation } from '@/store/community/postsApi';
import MenuSheet, { type MenuItem } from '../MenuSheet/MenuSheet';
import ReportSheet from '../ReportSheet/ReportSheet';
import RequestDialog from '../RequestDialog/RequestDialog';

export interface ContentMenuHandle {
    open: (content: Post | Comment) => void;
}

interface ContentMenuProps {
    ref: Ref<ContentMenuHandle>;
    onEditPost: (post: Post) => void;
    onEditComment: (comment: Comment) => void;
    /** The post was deleted, or its author blocked. */
    onPostRemoved: () => void;
}

/** The actions on a post or comment: edit and delete for its author, report and block for everyone else. */
export default function ContentMenu({ ref, onEditPost, onEditComment, onPostRemoved }: ContentMenuProps) {
    const { t } = useTranslation(['community', 'common', 'errors']);
    const member = useMember();
    const requireSignIn = useRequireSignIn();
    const [deletePost] = useDeletePostMutation();
    const [deleteComment] = useDeleteCommentMutation();
    const [setBlocked] = useSetBlockedMutation();
    const [content, setContent] = useState<Post | Comment | null>(null);
    const [openModal, setOpenModal] = useState<'menu' | 'delete' | 'report' | 'block' | null>(null);
    const handleClose = useCallback(() => setOpenModal(null), []);

    // Closes on blur. After a 401, a modal would otherwise stay open above Sign In.
    useFocusEffect(useCallback(() => handleClose, [handleClose]));

    useImperativeHandle(ref, () => ({
        open(selectedContent) {
            setContent(selectedContent);
            setOpenModal('menu');
        },
    }));

    if (!content?.authorId) {
        return null;
    }
    const { id, authorId, authorNickname: nickname } = content;
    const type = 'postId' in content ? 'comment' : 'post';
    const editContent = () => ('postId' in content ? onEditComment(content) : onEditPost(content));
    const handleRemoved = type === 'post' ? onPostRemoved : undefined;
    const isBanned = member?.banned;

    const authorItems: MenuItem[] = [
        { title: t('common:edit'), icon: 'create-outline', disabled: isBanned, onSelect: editContent },
        {
            title: t('common:delete'),
            icon: 'trash-outline',
            isDestructive: true,
            disabled: isBanned,
            onSelect: () => setOpenModal('delete'),
        },
    ];
    const readerItems: MenuItem[] = [
        {
            title: t('report.action'),
            icon: 'flag-outline',
            disabled: isBanned,
            onSelect: () => requireSignIn(() => setOpenModal('report')),
        },
        {
            title: t('block.menuItem', { nickname }),
            icon: 'ban-outline',
            isDestructive: true,
            onSelect: () => requireSignIn(() => setOpenModal('block')),
        },
    ];

    return (
        <>
            <MenuSheet
                isOpen={openModal === 'menu'}
                title={t(`menu.${type}`)}
                items={authorId === member?.id ? authorItems : readerItems}
                notice={isBanned ? t('errors:request.banned') : undefined}
                onClose={handleClose}
            />
            <ReportSheet
                key={id}
                isOpen={openModal === 'report'}
                targetType={type}
                targetId={id}
                onClose={handleClose}
            />
            <RequestDialog
                isOpen={openModal === 'delete'}
                title={t(`delete.${type}.title`)}
                message={t(`delete.${type}.message`)}
                confirmLabel={t('common:delete')}
                successMessage={t(`delete.${type}.done`)}
                sendRequest={() => (type === 'post' ? deletePost(id) : deleteComment(id)).unwrap()}
                onSuccess={handleRemoved}
                onClose={handleClose}
            />
            <RequestDialog
                isOpen={openModal === 'block'}
                title={t('block.title', { nickname })}
                message={t('block.message')}
                confirmLabel={t('block.action')}
                successMessage={t('block.done', { nickname })}
                sendRequest={() => setBlocked({ memberId: authorId, isBlocked: true }).unwrap()}
                onSuccess={handleRemoved}
                onClose={handleClose}
            />
        </>
    );
}
