import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import Card from '@/components/ui/Card/Card';
import ListRow from '@/components/ui/ListRow/ListRow';

export default function AboutSettings() {
    const { t } = useTranslation('about');
    const router = useRouter();

    return (
        <Card>
            <ListRow
                icon="information-circle-outline"
                title={t('settingsRow')}
                description={t('settingsDescription')}
                onPress={() => router.navigate('/about')}
            />
        </Card>
    );
}
