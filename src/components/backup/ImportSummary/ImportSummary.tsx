import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '@/components/ui/AppText/AppText';
import Button from '@/components/ui/Button/Button';
import Card from '@/components/ui/Card/Card';
import type { ImportReport } from '@/store/backupThunks';
import InvalidRowCard from '../InvalidRowCard/InvalidRowCard';
import { styles } from './ImportSummary.styles';

const PAGE_SIZE = 20;

interface ImportSummaryProps {
    report: ImportReport;
    onDismiss: () => void;
}

/** Not a sheet: an import can finish while another sheet is open, and iOS presents one modal at a time. */
export default function ImportSummary({ report, onDismiss }: ImportSummaryProps) {
    const { t } = useTranslation(['backup', 'common']);
    const [visibleRowCount, setVisibleRowCount] = useState(PAGE_SIZE);
    const { addedCount, skippedCount, addedNoteCount, invalidRows } = report;
    const totals = [
        { label: t('report.added'), value: addedCount },
        { label: t('report.skipped'), value: skippedCount },
        { label: t('report.invalid'), value: invalidRows.length },
    ];

    return (
        <View style={styles.summary}>
            <AppText role="alert" aria-live="polite" isBold>
                {t('report.title')}
            </AppText>
            <View style={styles.totals}>
                {totals.map(({ label, value }) => (
                    <Card key={label} accessible role="group" aria-label={`${label}: ${value}`} style={styles.total}>
                        <AppText variant="title" isDense>
                            {t('report.total', { value })}
                        </AppText>
                        <AppText tone="secondary" isDense>
                            {label}
                        </AppText>
                    </Card>
                ))}
            </View>
            {addedNoteCount > 0 && <AppText>{t('report.addedNotes', { count: addedNoteCount })}</AppText>}
            {skippedCount > 0 && <AppText>{t('report.skippedHint')}</AppText>}
            {invalidRows.length > 0 && <AppText>{t('report.invalidHint')}</AppText>}
            {invalidRows.slice(0, visibleRowCount).map((row) => (
                <InvalidRowCard key={`${row.rowNumber}:${row.noteNumber}`} row={row} />
            ))}
            {invalidRows.length > visibleRowCount && (
                <Button
                    label={t('report.showMore')}
                    variant="secondary"
                    onPress={() => setVisibleRowCount(visibleRowCount + PAGE_SIZE)}
                />
            )}
            <Button label={t('common:done')} onPress={onDismiss} />
        </View>
    );
}
