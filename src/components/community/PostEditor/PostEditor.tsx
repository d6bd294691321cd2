import type { Post } from '@contract/posts';
import { useTranslation } from 'react-i18next';
import SignInPrompt from '@/components/account/SignInPrompt/SignInPrompt';
import EmptyState from '@/components/ui/EmptyState/EmptyState';
import { useNamedMember } from '@/hooks/community/useSession';
import { postDraftSchema } from '@/types/drafts';
import DraftGate from '../DraftGate/DraftGate';
import PostForm from '../PostForm/PostForm';

interface PostEditorProps {
    editedPost?: Post;
    onSent: () => void;
}

/** The post form with the member's draft, or the reason why they cannot write. */
export default function PostEditor({ editedPost, onSent }: PostEditorProps) {
    const { t } = useTranslation(['community', 'errors']);
    const member = useNamedMember();

    if (!member) {
        return <SignInPrompt />;
    }
    if (member.banned || (editedPost && editedPost.authorId !== member.id)) {
        const message = member.banned ? t('errors:request.banned') : t('errors:request.notAuthor');
        return <EmptyState icon="ban-outline" title={t('compose.closedTitle')} message={message} />;
    }
    return (
        <DraftGate memberId={member.id} draftKey={`post/${editedPost?.id ?? 'new'}`} schema={postDraftSchema}>
            {(draftStore) => <PostForm draftStore={draftStore} editedPost={editedPost} onSent={onSent} />}
        </DraftGate>
    );
}
