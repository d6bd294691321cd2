import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Banner from '@/components/ui/Banner/Banner';
import Button from '@/components/ui/Button/Button';
import { useMember } from '@/hooks/community/useSession';
import { commentDraftsSchema } from '@/types/drafts';
import CommentForm, { type CommentFormProps } from '../CommentForm/CommentForm';
import DraftGate from '../DraftGate/DraftGate';
import { styles } from './CommentBox.styles';

/** The comment form, or the reason why the reader cannot comment. */
export default function CommentBox(formProps: Omit<CommentFormProps, 'draftStore'>) {
    const { t } = useTranslation(['community', 'errors']);
    const router = useRouter();
    const member = useMember();

    function renderContent() {
        if (member?.banned) {
            return <Banner icon="ban-outline" message={t('errors:request.banned')} />;
        }
        if (member?.nickname) {
            return (
                <DraftGate memberId={member.id} draftKey={`comments/${formProps.postId}`} schema={commentDraftsSchema}>
                    {(draftStore) => <CommentForm {...formProps} draftStore={draftStore} />}
                </DraftGate>
            );
        }
        return formProps.isClosed ? null : (
            <Button
                label={member ? t('comments.chooseNickname') : t('comments.signIn')}
                variant="secondary"
                icon="chatbubble-outline"
                onPress={() => router.navigate('/sign-in')}
            />
        );
    }

    return (
        <View style={styles.box}>
            {formProps.isClosed && <Banner icon="lock-closed-outline" message={t('comments.closed')} />}
            {renderContent()}
        </View>
    );
}
