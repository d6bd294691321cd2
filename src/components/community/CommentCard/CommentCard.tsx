import type { Comment } from '@contract/comments';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import ContentCard from '../ContentCard/ContentCard';

interface CommentCardProps {
    comment: Comment;
    now: number;
    onOpenMenu: (comment: Comment) => void;
}

export default memo(function CommentCard({ comment, now, onOpenMenu }: CommentCardProps) {
    const { t } = useTranslation('community');
    return (
        <ContentCard content={comment} now={now} menuLabel={t('menu.comment')} onOpenMenu={() => onOpenMenu(comment)} />
    );
});
