import { useTranslation } from 'react-i18next';
import Banner from '@/components/ui/Banner/Banner';
import Card from '@/components/ui/Card/Card';
import FormBody from '@/components/ui/FormBody/FormBody';
import Screen from '@/components/ui/Screen/Screen';
import TopBar from '@/components/ui/TopBar/TopBar';
import { useMember } from '@/hooks/community/useSession';
import { useSessionSync } from '@/hooks/community/useSessionSync';
import { useGoBack } from '@/hooks/useGoBack';
import AccountActions from '../AccountActions/AccountActions';
import BlockedMembersCard from '../BlockedMembersCard/BlockedMembersCard';
import NicknameForm from '../NicknameForm/NicknameForm';
import PasskeysCard from '../PasskeysCard/PasskeysCard';
import SignInPrompt from '../SignInPrompt/SignInPrompt';

export default function AccountScreen() {
    const { t } = useTranslation(['account', 'errors']);
    const goBack = useGoBack('/settings');
    const member = useMember();
    useSessionSync();

    return (
        <Screen>
            <TopBar
                title={t('title')}
                subtitle={member?.role === 'moderator' ? t('moderator') : undefined}
                onBack={goBack}
            />
            {member ? (
                <FormBody>
                    {member.banned && <Banner icon="ban-outline" message={t('errors:request.banned')} />}
                    <Card title={t('profile')}>
                        <NicknameForm currentNickname={member.nickname} />
                    </Card>
                    <PasskeysCard />
                    <BlockedMembersCard />
                    <AccountActions onSessionEnded={goBack} />
                </FormBody>
            ) : (
                <SignInPrompt />
            )}
        </Screen>
    );
}
