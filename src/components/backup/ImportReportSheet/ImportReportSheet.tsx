import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '@/components/ui/AppText/AppText';
import Button from '@/components/ui/Button/Button';
import Card from '@/components/ui/Card/Card';
import Sheet from '@/components/ui/Sheet/Sheet';
import SheetBody from '@/components/ui/SheetBody/SheetBody';
import type { ImportReport } from '@/store/backupThunks';
import InvalidRowCard from '../InvalidRowCard/InvalidRowCard';
import { styles } from './ImportReportSheet.styles';

const PAGE_SIZE = 50;

interface ImportReportSheetProps {
    report: ImportReport;
}

export default function ImportReportSheet({ report }: ImportReportSheetProps) {
    const { t } = useTranslation(['backup', 'common']);
    const [isOpen, setIsOpen] = useState(true);
    const [visibleRowCount, setVisibleRowCount] = useState(PAGE_SIZE);
    const { addedCount, skippedCount, addedNoteCount, invalidRows } = report;
    const totals = [
        { label: t('report.added'), value: addedCount },
        { label: t('report.skipped'), value: skippedCount },
        { label: t('report.invalid'), value: invalidRows.length },
    ];

    return (
        <Sheet isOpen={isOpen} title={t('report.title')} onClose={() => setIsOpen(false)}>
            <SheetBody>
                <View style={styles.totals}>
                    {totals.map(({ label, value }) => (
                        <Card
                            key={label}
                            accessible
                            role="group"
                            aria-label={`${label}: ${value}`}
                            style={styles.total}
                        >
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
                <Button label={t('common:done')} onPress={() => setIsOpen(false)} />
            </SheetBody>
        </Sheet>
    );
}
