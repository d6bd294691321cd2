import { useTranslation } from 'react-i18next';
import AppText from '@/components/ui/AppText/AppText';
import Card from '@/components/ui/Card/Card';
import ExportRow from '../ExportRow/ExportRow';
import ImportRow from '../ImportRow/ImportRow';

export default function BackupSettings() {
    const { t } = useTranslation('backup');

    return (
        <Card title={t('title')}>
            <AppText tone="secondary">{t('note')}</AppText>
            <ExportRow />
            <ImportRow />
        </Card>
    );
}
