import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '@/components/ui/AppText/AppText';
import Banner from '@/components/ui/Banner/Banner';
import Button from '@/components/ui/Button/Button';
import Sheet from '@/components/ui/Sheet/Sheet';
import SheetBody from '@/components/ui/SheetBody/SheetBody';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useFileExport } from '@/hooks/useFileExport';
import { hasUnreadableData } from '@/services/storage/bucketList';
import { createRecoveryChunks } from '@/store/backupThunks';
import { loadCharts } from '@/store/chartsSlice';
import { styles } from './UnreadableDataBanner.styles';

/** Reports stored charts and notes that could not be read; renders nothing when there are none. */
export default function UnreadableDataBanner() {
    const { t } = useTranslation(['library', 'common']);
    const dispatch = useAppDispatch();
    const charts = useAppSelector((state) => state.charts);
    const notes = useAppSelector((state) => state.notes);
    const { exportFile } = useFileExport('gidung-recovery', createRecoveryChunks);
    const [sheetState, setSheetState] = useState<'open' | 'dismissed' | 'retryChosen' | 'exportChosen'>('dismissed');

    const damagedBuckets = [...charts.buckets, ...notes.buckets].filter(hasUnreadableData);
    const haveOnlyNotesFailed = charts.status === 'loaded' && notes.status === 'failed';
    if (damagedBuckets.length === 0 && !haveOnlyNotesFailed) {
        return null;
    }
    const isCountKnown = !haveOnlyNotesFailed && damagedBuckets.every((bucket) => bucket.isReadable);
    const count = damagedBuckets.reduce((sum, bucket) => sum + bucket.unreadableRecords.length, 0);

    function handleHidden() {
        if (sheetState === 'retryChosen') {
            void dispatch(loadCharts());
        } else if (sheetState === 'exportChosen') {
            void exportFile();
        }
    }

    return (
        <View style={styles.container}>
            <Banner
                isError
                message={isCountKnown ? t('unreadable.records', { count }) : t('unreadable.unknownCount')}
                action={{ label: t('unreadable.details'), onPress: () => setSheetState('open') }}
            />
            <Sheet
                isOpen={sheetState === 'open'}
                title={t('unreadable.title')}
                onClose={() => setSheetState('dismissed')}
                onHidden={handleHidden}
            >
                <SheetBody>
                    <AppText variant="reading">{t('unreadable.message')}</AppText>
                    <Button label={t('common:retry')} onPress={() => setSheetState('retryChosen')} />
                    <Button
                        label={t('unreadable.export')}
                        variant="secondary"
                        onPress={() => setSheetState('exportChosen')}
                    />
                </SheetBody>
            </Sheet>
        </View>
    );
}
