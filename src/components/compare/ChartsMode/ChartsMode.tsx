import { useRouter } from 'expo-router';
import { memo, startTransition, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ChartPicker from '@/components/library/ChartPicker/ChartPicker';
import Button from '@/components/ui/Button/Button';
import EmptyState from '@/components/ui/EmptyState/EmptyState';
import Sheet from '@/components/ui/Sheet/Sheet';
import { useAppSelector } from '@/hooks/useAppStore';
import { useChartProfile } from '@/hooks/useChartProfile';
import { useCurrentChart } from '@/hooks/useCurrentChart';
import { countRecords } from '@/services/storage/bucketList';
import type { ChartProfile } from '@/types/chartProfile';
import ChartComparison from '../ChartComparison/ChartComparison';

interface ChartsModeProps {
    secondChartId: string | undefined;
    onSelectChart: (id: string) => void;
}

function ChartsMode({ secondChartId, onSelectChart }: ChartsModeProps) {
    const { t } = useTranslation(['compare', 'library']);
    const router = useRouter();
    const { profile } = useCurrentChart();
    const secondProfile = useChartProfile(secondChartId);
    const isOnlyChart = useAppSelector(
        ({ charts }) => charts.status === 'loaded' && countRecords(charts.buckets) === 1,
    );
    const [isPickerOpen, setIsPickerOpen] = useState(false);

    function handleSelect({ id }: ChartProfile) {
        setIsPickerOpen(false);
        startTransition(() => onSelectChart(id));
    }

    if (isOnlyChart) {
        return (
            <EmptyState icon="people-outline" title={t('onlyChart.title')} message={t('onlyChart.message')}>
                <Button label={t('library:newChart')} icon="add" onPress={() => router.navigate('/new')} />
            </EmptyState>
        );
    }

    return (
        <>
            {secondProfile ? (
                <ChartComparison secondProfile={secondProfile} onChangeChart={() => setIsPickerOpen(true)} />
            ) : (
                <EmptyState icon="people-outline" title={t('noSelection.title')} message={t('noSelection.message')}>
                    <Button label={t('chooseChart')} icon="search" onPress={() => setIsPickerOpen(true)} />
                </EmptyState>
            )}
            <Sheet isOpen={isPickerOpen} title={t('chooseChart')} onClose={() => setIsPickerOpen(false)} isFullHeight>
                <ChartPicker excludedId={profile.id} onSelect={handleSelect} />
            </Sheet>
        </>
    );
}

export default memo(ChartsMode);
