import { TEXT_LENGTHS } from '@contract/limits';
import { nicknameSchema } from '@contract/members';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button/Button';
import TextField from '@/components/ui/TextField/TextField';
import { useErrorMessages } from '@/hooks/community/useErrorMessages';
import { useServices } from '@/hooks/useServices';
import { useSetNicknameMutation } from '@/store/community/accountApi';

interface NicknameFormProps {
    currentNickname: string | null;
}

export default function NicknameForm({ currentNickname }: NicknameFormProps) {
    const { t } = useTranslation('account');
    const { showToast } = useServices();
    const { formatError, formatIssue } = useErrorMessages();
    const [setNickname, { isLoading }] = useSetNicknameMutation();
    const [typedText, setTypedText] = useState<string | null>(null);
    const [errorMessage, setErrorMessage] = useState<string>();
    const text = typedText ?? currentNickname ?? '';

    function handleChangeText(input: string) {
        setTypedText(input);
        setErrorMessage(undefined);
    }

    async function handleSubmit() {
        const result = nicknameSchema.safeParse(text);
        if (!result.success) {
            setErrorMessage(formatIssue(result.error.issues[0].code, TEXT_LENGTHS.nickname));
            return;
        }
        setErrorMessage(undefined);
        try {
            await setNickname({ nickname: result.data }).unwrap();
            setTypedText(null);
            showToast(t('nickname.saved'));
        } catch (error) {
            setErrorMessage(formatError(error));
        }
    }

    return (
        <>
            <TextField
                label={t('nickname.label')}
                hint={t('nickname.hint', TEXT_LENGTHS.nickname)}
                error={errorMessage}
                value={text}
                onChangeText={handleChangeText}
                onSubmitEditing={handleSubmit}
                autoFocus={currentNickname === null}
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="done"
            />
            {text !== currentNickname && (
                <Button label={t('nickname.save')} isBusy={isLoading} onPress={handleSubmit} />
            )}
        </>
    );
}
