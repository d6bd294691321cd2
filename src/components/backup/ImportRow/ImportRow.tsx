import { useTranslation } from 'react-i18next';
import Field from '@/components/ui/Field/Field';
import ListRow from '@/components/ui/ListRow/ListRow';
import { useBackupImport } from '@/hooks/useBackupImport';
import { BYTES_PER_MEGABYTE, MAX_CHART_COUNT, MAX_FILE_BYTES } from '@/services/library/limits';
import ImportSummary from '../ImportSummary/ImportSummary';
import ProgressBar from '../ProgressBar/ProgressBar';

const LIMITS = { maxChartCount: MAX_CHART_COUNT, maxMegabytes: MAX_FILE_BYTES / BYTES_PER_MEGABYTE };

export default function ImportRow() {
    const { t } = useTranslation('backup');
    const { state, startImport, dismissReport } = useBackupImport();

    return (
        <Field error={state.status === 'failed' ? t(`errors.${state.errorCode}`, LIMITS) : undefined}>
            <ListRow
                icon="download-outline"
                title={t('import.title')}
                description={t('import.description', LIMITS)}
                disabled={state.status === 'running'}
                onPress={startImport}
            />
            {state.status === 'running' && <ProgressBar label={t('import.progress')} fraction={state.progress} />}
            {state.status === 'done' && <ImportSummary report={state.report} onDismiss={dismissReport} />}
        </Field>
    );
}
