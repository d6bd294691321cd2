import type { ErrorCode } from '@contract/errors';
import type { Member } from '@contract/members';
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

/** The error with which the server would refuse the form, or `null`. */
function findRefusalCode(member: Member, editedPost: Post | undefined): ErrorCode | null {
    if (member.banned) {
        return 'banned';
    }
    if (editedPost?.status === 'deleted') {
        return 'contentDeleted';
    }
    return editedPost && editedPost.authorId !== member.id ? 'notAuthor' : null;
}

/** The post form with the member's draft, or the reason why they cannot write. */
export default function PostEditor({ editedPost, onSent }: PostEditorProps) {
    const { t } = useTranslation(['community', 'errors']);
    const member = useNamedMember();

    if (!member) {
        return <SignInPrompt />;
    }
    const refusalCode = findRefusalCode(member, editedPost);
    if (refusalCode) {
        return (
            <EmptyState
                icon="ban-outline"
                title={t('compose.closedTitle')}
                message={t(`errors:request.${refusalCode}`)}
            />
        );
    }
    return (
        <DraftGate memberId={member.id} draftKey={`post/${editedPost?.id ?? 'new'}`} schema={postDraftSchema}>
            {(draftStore) => <PostForm draftStore={draftStore} editedPost={editedPost} onSent={onSent} />}
        </DraftGate>
    );
}
