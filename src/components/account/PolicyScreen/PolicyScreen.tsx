import { HOURLY_LIMITS } from '@contract/limits';
import { useTranslation } from 'react-i18next';
import AppText from '@/components/ui/AppText/AppText';
import Card from '@/components/ui/Card/Card';
import Screen from '@/components/ui/Screen/Screen';
import ScrollBody from '@/components/ui/ScrollBody/ScrollBody';
import TopBar from '@/components/ui/TopBar/TopBar';
import { useGoBack } from '@/hooks/useGoBack';
import { useServices } from '@/hooks/useServices';

interface PolicyScreenProps {
    policy: 'rules' | 'privacy';
}

export default function PolicyScreen({ policy }: PolicyScreenProps) {
    const { t } = useTranslation('policies');
    const { operatorContact } = useServices();
    const goBack = useGoBack('/settings');
    const sections = t(`${policy}.sections`, { returnObjects: true, ...HOURLY_LIMITS });

    return (
        <Screen>
            <TopBar title={t(`${policy}.title`)} onBack={goBack} />
            {/* The page has no control, so a hardware keyboard can scroll it only if it takes focus itself. */}
            <ScrollBody tabIndex={0}>
                {sections.map(({ title, body }) => (
                    <Card key={title} title={title}>
                        <AppText variant="reading">{body}</AppText>
                    </Card>
                ))}
                {operatorContact !== null && (
                    <Card title={t('contact.title')}>
                        <AppText variant="reading">{t('contact.body')}</AppText>
                        <AppText variant="subtitle" selectable>
                            {operatorContact}
                        </AppText>
                    </Card>
                )}
            </ScrollBody>
        </Screen>
    );
}
