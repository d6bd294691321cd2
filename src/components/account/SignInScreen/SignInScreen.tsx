import type { Session } from '@contract/auth';
import type { Member } from '@contract/members';
import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '@/components/ui/Banner/Banner';
import Card from '@/components/ui/Card/Card';
import FormBody from '@/components/ui/FormBody/FormBody';
import Screen from '@/components/ui/Screen/Screen';
import TopBar from '@/components/ui/TopBar/TopBar';
import { useMember } from '@/hooks/community/useSession';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useGoBack } from '@/hooks/useGoBack';
import { useServices } from '@/hooks/useServices';
import { startSession } from '@/store/community/sessionSlice';
import CodeStep from '../CodeStep/CodeStep';
import EmailStep from '../EmailStep/EmailStep';
import NicknameForm from '../NicknameForm/NicknameForm';
import PasskeyOffer from '../PasskeyOffer/PasskeyOffer';
import StepHeading from '../StepHeading/StepHeading';

export default function SignInScreen() {
    const { t } = useTranslation('account');
    const { reason } = useLocalSearchParams();
    const { passkeys } = useServices();
    const dispatch = useAppDispatch();
    const goBack = useGoBack('/community');
    const member = useMember();
    // Only a first sign-in has no nickname, also when it was abandoned and is now resumed.
    const shouldOfferPasskey = (candidate: Member | null) => candidate?.nickname === null && passkeys.isSupported();
    const [email, setEmail] = useState('');
    const [isCodeSent, setIsCodeSent] = useState(false);
    const [isPasskeyOffered, setIsPasskeyOffered] = useState(() => shouldOfferPasskey(member));
    const hasNickname = Boolean(member?.nickname);
    const isComplete = hasNickname && !isPasskeyOffered;

    useFocusEffect(
        useCallback(() => {
            if (isComplete) {
                goBack();
            }
        }, [goBack, isComplete]),
    );

    function handleCodeSent(sentEmail: string) {
        setEmail(sentEmail);
        setIsCodeSent(true);
    }

    function handleVerified(session: Session) {
        setIsCodeSent(false);
        setIsPasskeyOffered(shouldOfferPasskey(session.member));
        dispatch(startSession(session));
    }

    return (
        <Screen>
            <TopBar title={t('signIn.title')} onBack={goBack} />
            <FormBody>
                {!member && reason === 'expired' && <Banner message={t('signIn.expired')} />}
                {!member && !isCodeSent && (
                    <EmailStep initialEmail={email} onCodeSent={handleCodeSent} onVerified={handleVerified} />
                )}
                {!member && isCodeSent && (
                    <CodeStep email={email} onVerified={handleVerified} onChangeEmail={() => setIsCodeSent(false)} />
                )}
                {member && !hasNickname && (
                    <>
                        <StepHeading
                            icon="person-outline"
                            title={t('nickname.chooseTitle')}
                            message={t('nickname.chooseMessage')}
                        />
                        <Card>
                            <NicknameForm currentNickname={null} />
                        </Card>
                    </>
                )}
                {hasNickname && isPasskeyOffered && <PasskeyOffer onDone={() => setIsPasskeyOffered(false)} />}
            </FormBody>
        </Screen>
    );
}
