import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button/Button';
import EmptyState from '@/components/ui/EmptyState/EmptyState';
import LoadingState from '@/components/ui/LoadingState/LoadingState';
import Screen from '@/components/ui/Screen/Screen';
import ScrollBody from '@/components/ui/ScrollBody/ScrollBody';
import TopBar from '@/components/ui/TopBar/TopBar';
import { useAppSelector } from '@/hooks/useAppStore';
import { countRecords, hasUnreadableData } from '@/services/storage/bucketList';
import ChartBrowser from '../ChartBrowser/ChartBrowser';
import FloatingButton from '../FloatingButton/FloatingButton';
import LoadFailure from '../LoadFailure/LoadFailure';
import UnreadableDataBanner from '../UnreadableDataBanner/UnreadableDataBanner';

export default function ChartListScreen() {
    const { t } = useTranslation(['library', 'common']);
    const router = useRouter();
    const { status, buckets } = useAppSelector((state) => state.charts);
    const handleNewChart = () => router.navigate('/new');

    if (countRecords(buckets) > 0) {
        return (
            <Screen hasTabBar hasSearch>
                <ChartBrowser />
                <FloatingButton label={t('newChart')} onPress={handleNewChart} />
            </Screen>
        );
    }

    const emptyKey = buckets.some(hasUnreadableData) ? 'noneReadable' : 'empty';
    return (
        <Screen hasTabBar>
            <TopBar title={t('common:tabs.charts')} />
            <UnreadableDataBanner />
            <ScrollBody>
                {status === 'loading' && <LoadingState />}
                {status === 'failed' && <LoadFailure />}
                {status === 'loaded' && (
                    <EmptyState icon="albums-outline" title={t(`${emptyKey}.title`)} message={t(`${emptyKey}.message`)}>
                        <Button label={t('newChart')} icon="add" onPress={handleNewChart} />
                    </EmptyState>
                )}
            </ScrollBody>
        </Screen>
    );
}
