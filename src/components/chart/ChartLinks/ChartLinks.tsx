import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import Card from '@/components/ui/Card/Card';
import ListRow from '@/components/ui/ListRow/ListRow';
import { useCurrentChart } from '@/hooks/useCurrentChart';
import { styles } from './ChartLinks.styles';

export default function ChartLinks() {
    const { t } = useTranslation('chart');
    const router = useRouter();
    const { profile } = useCurrentChart();

    return (
        <Card style={styles.card}>
            <ListRow
                role="link"
                icon="document-text-outline"
                title={t('links.notes')}
                onPress={() => router.navigate(`/notes/${profile.id}`)}
            />
            <ListRow
                role="link"
                icon="people-outline"
                title={t('links.compare')}
                description={t('links.compareDescription')}
                onPress={() => router.navigate(`/compare/${profile.id}`)}
            />
        </Card>
    );
}
