import type { Post } from '@contract/posts';
import { useNavigation } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '@/components/ui/Button/Button';
import Card from '@/components/ui/Card/Card';
import ConfirmDialog from '@/components/ui/ConfirmDialog/ConfirmDialog';
import FormBody from '@/components/ui/FormBody/FormBody';
import RoundButton from '@/components/ui/RoundButton/RoundButton';
import { useErrorMessages } from '@/hooks/community/useErrorMessages';
import { usePostForm } from '@/hooks/community/usePostForm';
import type { DraftStore } from '@/hooks/community/useStoredDraft';
import { useServices } from '@/hooks/useServices';
import type { PostRequest } from '@/services/community/postDraft';
import { Colors } from '@/Theme';
import type { PostDraft } from '@/types/drafts';
import ChartAttachmentField from '../ChartAttachmentField/ChartAttachmentField';
import PinnedBanner from '../PinnedBanner/PinnedBanner';
import PostTextFields from '../PostTextFields/PostTextFields';
import { styles } from './PostForm.styles';

interface PostFormProps {
    draftStore: DraftStore<PostDraft>;
    editedPost?: Post;
    onSent: () => void;
}

export default function PostForm({ draftStore, editedPost, onSent }: PostFormProps) {
    const { t } = useTranslation(['community', 'common']);
    const navigation = useNavigation();
    const { showToast } = useServices();
    const { formatDraftError } = useErrorMessages();
    const form = usePostForm(draftStore, editedPost);
    const [errorMessage, setErrorMessage] = useState<string>();
    const [isDiscardDialogOpen, setIsDiscardDialogOpen] = useState(false);

    async function handleSend(request: PostRequest) {
        setErrorMessage(undefined);
        try {
            await form.sendPost(request);
        } catch (error) {
            setErrorMessage(formatDraftError(error));
            return;
        }
        showToast(editedPost ? t('compose.saved') : t('compose.published'));
        // The member may have left the screen during a slow request.
        if (navigation.isFocused()) {
            onSent();
        }
    }

    function handleDiscard() {
        form.discardDraft();
        setErrorMessage(undefined);
        setIsDiscardDialogOpen(false);
    }

    return (
        <>
            {form.isAlreadyPublished && (
                <PinnedBanner
                    message={t('compose.alreadyPublished')}
                    action={{ label: t('compose.startNew'), onPress: () => setIsDiscardDialogOpen(true) }}
                />
            )}
            <FormBody>
                <Card>
                    <PostTextFields control={form.control} isReadOnly={form.isSubmitting} />
                </Card>
                <ChartAttachmentField control={form.control} isReadOnly={form.isSubmitting} />
            </FormBody>
            {errorMessage !== undefined && <PinnedBanner isError message={errorMessage} />}
            <View style={styles.actions}>
                <RoundButton
                    icon="trash-outline"
                    label={t('draft.discard')}
                    color={Colors.textSecondary}
                    disabled={form.isSubmitting}
                    onPress={() => setIsDiscardDialogOpen(true)}
                />
                <Button
                    label={editedPost ? t('common:save') : t('compose.publish')}
                    isBusy={form.isSubmitting}
                    onPress={() => form.handleSubmit(handleSend)()}
                    style={styles.submitButton}
                />
            </View>
            <ConfirmDialog
                isOpen={isDiscardDialogOpen}
                title={t('draft.discardTitle')}
                message={t('draft.discardMessage')}
                confirmLabel={t('draft.discardAction')}
                isDestructive
                onConfirm={handleDiscard}
                onCancel={() => setIsDiscardDialogOpen(false)}
            />
        </>
    );
}
