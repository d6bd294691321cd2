import type { Comment } from '@contract/comments';
import type { Post } from '@contract/posts';
import { type Ref, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import ListRow from '@/components/ui/ListRow/ListRow';
import Sheet from '@/components/ui/Sheet/Sheet';
import SheetBody from '@/components/ui/SheetBody/SheetBody';
import { useRequireSignIn } from '@/hooks/community/useRequireSignIn';
import { useMember } from '@/hooks/community/useSession';
import { useSetBlockedMutation } from '@/store/community/accountApi';
import { useDeleteCommentMutation } from '@/store/community/commentsApi';
import { useDeletePostMutation } from '@/store/community/postsApi';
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
    const { t } = useTranslation(['community', 'common']);
    const member = useMember();
    const requireSignIn = useRequireSignIn();
    const [deletePost] = useDeletePostMutation();
    const [deleteComment] = useDeleteCommentMutation();
    const [setBlocked] = useSetBlockedMutation();
    const [content, setContent] = useState<Post | Comment | null>(null);
    const [openModal, setOpenModal] = useState<'menu' | 'delete' | 'report' | 'block' | null>(null);
    // Runs when the menu has closed, because iOS presents one modal at a time.
    const chosenAction = useRef<(() => void) | null>(null);

    useImperativeHandle(ref, () => ({
        open(selectedContent) {
            Keyboard.dismiss();
            chosenAction.current = null;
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
    const handleClose = () => setOpenModal(null);

    function handleChoose(action: () => void) {
        chosenAction.current = action;
        handleClose();
    }

    const authorActions = [
        { title: t('common:edit'), icon: 'create-outline', run: editContent },
        { title: t('common:delete'), icon: 'trash-outline', isDestructive: true, run: () => setOpenModal('delete') },
    ] as const;
    const readerActions = [
        { title: t('report.action'), icon: 'flag-outline', run: () => requireSignIn(() => setOpenModal('report')) },
        {
            title: t('block.menuItem', { nickname }),
            icon: 'ban-outline',
            isDestructive: true,
            run: () => requireSignIn(() => setOpenModal('block')),
        },
    ] as const;

    return (
        <>
            <Sheet
                isOpen={openModal === 'menu'}
                title={t(`menu.${type}`)}
                onClose={handleClose}
                onHidden={() => chosenAction.current?.()}
            >
                <SheetBody>
                    {(authorId === member?.id ? authorActions : readerActions).map(({ run, ...rowProps }) => (
                        <ListRow key={rowProps.icon} {...rowProps} accessory={null} onPress={() => handleChoose(run)} />
                    ))}
                </SheetBody>
            </Sheet>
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
