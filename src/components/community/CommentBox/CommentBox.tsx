import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Banner from '@/components/ui/Banner/Banner';
import Button from '@/components/ui/Button/Button';
import { useNamedMember } from '@/hooks/community/useSession';
import { commentDraftsSchema } from '@/types/drafts';
import CommentForm, { type CommentFormProps } from '../CommentForm/CommentForm';
import DraftGate from '../DraftGate/DraftGate';
import { styles } from './CommentBox.styles';

/** The comment form, or what stands between the reader and commenting. */
export default function CommentBox(formProps: Omit<CommentFormProps, 'draftStore'>) {
    const { t } = useTranslation(['community', 'errors']);
    const router = useRouter();
    const member = useNamedMember();

    return (
        <View style={styles.box}>
            {!member && (
                <Button
                    label={t('comments.signIn')}
                    variant="secondary"
                    icon="chatbubble-outline"
                    onPress={() => router.navigate('/sign-in')}
                />
            )}
            {member?.banned && <Banner icon="ban-outline" message={t('errors:request.banned')} />}
            {member && !member.banned && (
                <DraftGate memberId={member.id} draftKey={`comments/${formProps.postId}`} schema={commentDraftsSchema}>
                    {(draftStore) => <CommentForm {...formProps} draftStore={draftStore} />}
                </DraftGate>
            )}
        </View>
    );
}
