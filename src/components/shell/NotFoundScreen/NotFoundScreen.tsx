import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button/Button';
import EmptyState from '@/components/ui/EmptyState/EmptyState';
import Screen from '@/components/ui/Screen/Screen';
import ScrollBody from '@/components/ui/ScrollBody/ScrollBody';

interface NotFoundScreenProps {
    subject?: 'page' | 'chart';
}

export default function NotFoundScreen({ subject = 'page' }: NotFoundScreenProps) {
    const { t } = useTranslation();
    const router = useRouter();

    return (
        <Screen>
            <ScrollBody>
                <EmptyState
                    icon="trail-sign-outline"
                    title={t(`notFound.${subject}.title`)}
                    message={t(`notFound.${subject}.message`)}
                >
                    <Button label={t('notFound.goHome')} onPress={() => router.dismissTo('/')} />
                </EmptyState>
            </ScrollBody>
        </Screen>
    );
}
