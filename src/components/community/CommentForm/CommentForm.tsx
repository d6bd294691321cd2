import { type Comment, commentBodySchema } from '@contract/comments';
import { TEXT_LENGTHS } from '@contract/limits';
import { type Ref, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import AppText from '@/components/ui/AppText/AppText';
import Banner from '@/components/ui/Banner/Banner';
import RoundButton from '@/components/ui/RoundButton/RoundButton';
import { styles as textFieldStyles } from '@/components/ui/TextField/TextField.styles';
import { MAX_FONT_SCALE } from '@/Constants';
import { useCommentDraft } from '@/hooks/community/useCommentDraft';
import { useErrorMessages } from '@/hooks/community/useErrorMessages';
import type { DraftStore } from '@/hooks/community/useStoredDraft';
import { Colors } from '@/Theme';
import type { CommentDrafts } from '@/types/drafts';
import { styles } from './CommentForm.styles';

export interface CommentFormHandle {
    startEditing: (comment: Comment) => void;
}

export interface CommentFormProps {
    ref: Ref<CommentFormHandle>;
    postId: string;
    /** The post accepts no new comments. The form then appears only for an edit or for unsent text. */
    isClosed: boolean;
    comments: Comment[] | undefined;
    draftStore: DraftStore<CommentDrafts>;
    onCreated: (commentId: string) => void;
}

export default function CommentForm({ ref, postId, isClosed, comments, draftStore, onCreated }: CommentFormProps) {
    const { t } = useTranslation('community');
    const { formatDraftError, formatIssue } = useErrorMessages();
    const { draft, isEditing, changeBody, sendComment, startEditing, discardDraft } = useCommentDraft(
        draftStore,
        postId,
    );
    const [isSending, setIsSending] = useState(false);
    const [errorMessage, setErrorMessage] = useState<string>();
    const inputRef = useRef<TextInput>(null);
    const isAlreadyPublished = !isSending && comments?.some((comment) => comment.id === draft?.id);

    useImperativeHandle(ref, () => ({
        startEditing(comment) {
            if (!isEditing) {
                startEditing(comment);
            } else if (comment.id !== draft?.id) {
                setErrorMessage(t('comments.finishEditing'));
            }
            inputRef.current?.focus();
        },
    }));

    function handleChangeText(body: string) {
        setErrorMessage(undefined);
        changeBody(body);
    }

    function handleDiscard() {
        setErrorMessage(undefined);
        discardDraft();
    }

    function handleSend() {
        const result = commentBodySchema.safeParse(draft?.body);
        setErrorMessage(result.error && formatIssue(result.error.issues[0].code, TEXT_LENGTHS.commentBody));
        if (draft && result.success) {
            setIsSending(true);
            sendComment({ id: draft.id, body: result.data })
                .then((comment) => !isEditing && onCreated(comment.id))
                .catch((error) => setErrorMessage(formatDraftError(error)))
                .finally(() => setIsSending(false));
        }
    }

    if (isClosed && !draft) {
        return null;
    }
    return (
        <>
            {(isEditing || isAlreadyPublished) && (
                <Banner
                    icon="create-outline"
                    message={isEditing ? t('comments.editing') : t('comments.alreadyPublished')}
                    action={{ label: t('draft.discardAction'), onPress: handleDiscard }}
                />
            )}
            {errorMessage !== undefined && (
                <AppText role="alert" aria-live="polite" tone="error" style={styles.error}>
                    {errorMessage}
                </AppText>
            )}
            <View style={styles.row}>
                <TextInput
                    ref={inputRef}
                    aria-label={t('comments.placeholder')}
                    placeholder={t('comments.placeholder')}
                    placeholderTextColor={Colors.textSecondary}
                    selectionColor={Colors.accent}
                    maxFontSizeMultiplier={MAX_FONT_SCALE}
                    multiline
                    readOnly={isSending}
                    value={draft?.body ?? ''}
                    onChangeText={handleChangeText}
                    style={[textFieldStyles.input, styles.input]}
                />
                <RoundButton
                    icon="send"
                    label={t('comments.send')}
                    aria-busy={isSending}
                    disabled={isSending || !draft?.body.trim()}
                    onPress={handleSend}
                />
            </View>
        </>
    );
}
