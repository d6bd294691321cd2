import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button/Button';
import EmptyState from '@/components/ui/EmptyState/EmptyState';
import LoadingState from '@/components/ui/LoadingState/LoadingState';
import { useIsSessionLoaded } from '@/hooks/community/useSession';

/** Fills a members' screen that a guest reached by a link, or whose session expired. */
export default function SignInPrompt() {
    const { t } = useTranslation('account');
    const router = useRouter();

    if (!useIsSessionLoaded()) {
        return <LoadingState />;
    }
    return (
        <EmptyState icon="person-circle-outline" title={t('signIn.promptTitle')} message={t('signIn.purpose')}>
            <Button label={t('signIn.action')} onPress={() => router.navigate('/sign-in')} />
        </EmptyState>
    );
}
