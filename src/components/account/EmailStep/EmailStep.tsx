import { emailSchema, type Session } from '@contract/auth';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '@/components/ui/AppText/AppText';
import Button from '@/components/ui/Button/Button';
import Card from '@/components/ui/Card/Card';
import TextField from '@/components/ui/TextField/TextField';
import { useErrorMessages } from '@/hooks/community/useErrorMessages';
import { usePasskeySignIn } from '@/hooks/community/usePasskeys';
import { useLanguage } from '@/hooks/useLanguage';
import { useRequestCodeMutation } from '@/store/community/signInApi';
import PasskeyButton from '../PasskeyButton/PasskeyButton';
import PolicyLinks from '../PolicyLinks/PolicyLinks';
import StepHeading from '../StepHeading/StepHeading';
import { styles } from './EmailStep.styles';

interface EmailStepProps {
    initialEmail: string;
    onCodeSent: (email: string) => void;
    onVerified: (session: Session) => void;
}

export default function EmailStep({ initialEmail, onCodeSent, onVerified }: EmailStepProps) {
    const { t } = useTranslation(['account', 'errors']);
    const language = useLanguage();
    const { formatError } = useErrorMessages();
    const passkeySignIn = usePasskeySignIn(onVerified);
    const [requestCode, { isLoading }] = useRequestCodeMutation();
    const [text, setText] = useState(initialEmail);
    const [errorMessage, setErrorMessage] = useState<string>();

    function handleSubmit() {
        const { data: email } = emailSchema.safeParse(text);
        setErrorMessage(email ? undefined : t('errors:request.emailInvalid'));
        if (email && !isLoading) {
            requestCode({ email, language })
                .unwrap()
                .then(() => onCodeSent(email))
                .catch((error) => setErrorMessage(formatError(error)));
        }
    }

    return (
        <>
            <StepHeading icon="chatbubbles-outline" title={t('signIn.heading')} message={t('signIn.purpose')} />
            <Card>
                <TextField
                    label={t('signIn.email')}
                    hint={t('signIn.emailHint')}
                    error={errorMessage}
                    value={text}
                    onChangeText={setText}
                    onSubmitEditing={handleSubmit}
                    inputMode="email"
                    autoComplete="email"
                    autoCapitalize="none"
                    autoCorrect={false}
                    enterKeyHint="send"
                />
                <Button label={t('signIn.sendCode')} isBusy={isLoading} onPress={handleSubmit} />
                <PasskeyButton label={t('signIn.withPasskey')} variant="secondary" ceremony={passkeySignIn} />
            </Card>
            <Card style={styles.policies}>
                <AppText tone="secondary">{t('signIn.agreement')}</AppText>
                <PolicyLinks />
            </Card>
        </>
    );
}
