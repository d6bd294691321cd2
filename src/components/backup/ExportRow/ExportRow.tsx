import { useTranslation } from 'react-i18next';
import Field from '@/components/ui/Field/Field';
import ListRow from '@/components/ui/ListRow/ListRow';
import { useAppSelector } from '@/hooks/useAppStore';
import { useFileExport } from '@/hooks/useFileExport';
import { countRecords, hasUnreadableData } from '@/services/storage/bucketList';
import { createBackupChunks } from '@/store/backupThunks';

export default function ExportRow() {
    const { t } = useTranslation('backup');
    const { exportFile, isPreparing } = useFileExport('gidung-charts', createBackupChunks);
    const isEmpty = useAppSelector(({ charts }) => charts.status === 'loaded' && countRecords(charts.buckets) === 0);
    const isIncomplete = useAppSelector(
        ({ charts, notes }) => charts.buckets.some(hasUnreadableData) || notes.buckets.some(hasUnreadableData),
    );

    return (
        <Field error={isIncomplete ? t('export.incomplete') : undefined}>
            <ListRow
                icon="share-outline"
                title={t('export.title')}
                description={t(isEmpty ? 'export.empty' : 'export.description')}
                disabled={isEmpty || isPreparing}
                onPress={exportFile}
            />
        </Field>
    );
}
