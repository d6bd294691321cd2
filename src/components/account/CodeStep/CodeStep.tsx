import { type Session, signInCodeSchema } from '@contract/auth';
import { SIGN_IN_CODE } from '@contract/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button/Button';
import Card from '@/components/ui/Card/Card';
import Chip from '@/components/ui/Chip/Chip';
import ChipGroup from '@/components/ui/ChipGroup/ChipGroup';
import TextField from '@/components/ui/TextField/TextField';
import { useCountdown } from '@/hooks/community/useCountdown';
import { useErrorMessages } from '@/hooks/community/useErrorMessages';
import { useRequestToast } from '@/hooks/community/useRequestToast';
import { useLanguage } from '@/hooks/useLanguage';
import { useRequestCodeMutation, useVerifyCodeMutation } from '@/store/community/signInApi';
import StepHeading from '../StepHeading/StepHeading';
import { styles } from './CodeStep.styles';

const RESEND_DELAY_SECONDS = 60;

interface CodeStepProps {
    email: string;
    onVerified: (session: Session) => void;
    onChangeEmail: () => void;
}

export default function CodeStep({ email, onVerified, onChangeEmail }: CodeStepProps) {
    const { t } = useTranslation('account');
    const language = useLanguage();
    const showOutcome = useRequestToast();
    const { formatError } = useErrorMessages();
    const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
    const [verifyCode, { isLoading: isVerifying }] = useVerifyCodeMutation();
    const [requestCode, { isLoading: isResending }] = useRequestCodeMutation();
    const [text, setText] = useState('');
    const [errorMessage, setErrorMessage] = useState<string>();

    /** Returns whether `input` is a complete code. */
    function submitCode(input: string): boolean {
        const { data: code } = signInCodeSchema.safeParse(input);
        if (code && !isVerifying) {
            verifyCode({ email, code })
                .unwrap()
                .then(onVerified)
                .catch((error) => setErrorMessage(formatError(error)));
        }
        return code !== undefined;
    }

    function handleChangeText(input: string) {
        setText(input);
        setErrorMessage(undefined);
        submitCode(input);
    }

    function handleSubmit() {
        setErrorMessage(submitCode(text) ? undefined : t('signIn.codeIncomplete', SIGN_IN_CODE));
    }

    async function handleResend() {
        if (await showOutcome(requestCode({ email, language }).unwrap(), t('signIn.codeResent'))) {
            handleChangeText('');
            restartCountdown();
        }
    }

    return (
        <>
            <StepHeading
                icon="mail-unread-outline"
                title={t('signIn.codeTitle')}
                message={t('signIn.codeMessage', { email, ...SIGN_IN_CODE })}
            />
            <Card>
                {/* No `maxLength`: a pasted code may contain spaces. */}
                <TextField
                    label={t('signIn.code')}
                    error={errorMessage}
                    value={text}
                    onChangeText={handleChangeText}
                    onSubmitEditing={handleSubmit}
                    inputMode="numeric"
                    autoComplete="one-time-code"
                    autoFocus
                    style={styles.code}
                />
                <Button label={t('signIn.action')} isBusy={isVerifying} onPress={handleSubmit} />
            </Card>
            <ChipGroup style={styles.alternatives}>
                <Chip
                    label={
                        remainingSeconds > 0 ? t('signIn.resendIn', { seconds: remainingSeconds }) : t('signIn.resend')
                    }
                    disabled={remainingSeconds > 0 || isResending}
                    onPress={handleResend}
                />
                <Chip label={t('signIn.changeEmail')} onPress={onChangeEmail} />
            </ChipGroup>
        </>
    );
}
