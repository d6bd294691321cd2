import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import Button from '@/components/ui/Button/Button';
import ListRow from '@/components/ui/ListRow/ListRow';
import Screen from '@/components/ui/Screen/Screen';
import TopBar from '@/components/ui/TopBar/TopBar';
import { useAppSelector } from '@/hooks/useAppStore';
import { listRecords } from '@/services/storage/bucketList';

export default function ChartListScreen() {
    const { t } = useTranslation(['library', 'common']);
    const router = useRouter();
    const buckets = useAppSelector((state) => state.charts.buckets);

    return (
        <Screen hasTabBar>
            <TopBar title={t('common:tabs.charts')} />
            <FlatList
                data={listRecords(buckets).reverse()}
                renderItem={({ item }) => (
                    <ListRow
                        title={item.name}
                        description={item.birthDate}
                        onPress={() => router.push(`/chart/${item.id}`)}
                    />
                )}
            />
            <Button label={t('newChart')} icon="add" onPress={() => router.push('/new')} />
        </Screen>
    );
}
