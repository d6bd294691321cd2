import type { ContentType } from '@contract/content';
import { REPORT_REASONS, type ReportReason } from '@contract/reports';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button/Button';
import RadioList from '@/components/ui/RadioList/RadioList';
import Sheet from '@/components/ui/Sheet/Sheet';
import SheetBody from '@/components/ui/SheetBody/SheetBody';
import { useRequestToast } from '@/hooks/community/useRequestToast';
import { useCreateReportMutation } from '@/store/community/moderationApi';

interface ReportSheetProps {
    isOpen: boolean;
    targetType: ContentType;
    targetId: string;
    onClose: () => void;
}

export default function ReportSheet({ isOpen, targetType, targetId, onClose }: ReportSheetProps) {
    const { t } = useTranslation('community');
    const showOutcome = useRequestToast();
    const [createReport, { isLoading }] = useCreateReportMutation();
    const [reason, setReason] = useState<ReportReason>(REPORT_REASONS[0]);

    async function handleSubmit() {
        if (await showOutcome(createReport({ targetType, targetId, reason }).unwrap(), t('report.done'))) {
            onClose();
        }
    }

    return (
        <Sheet
            isOpen={isOpen}
            title={t(`report.title.${targetType}`)}
            subtitle={t('report.subtitle')}
            onClose={onClose}
        >
            <SheetBody>
                <RadioList
                    label={t('report.reason')}
                    options={REPORT_REASONS.map((value) => ({
                        value,
                        label: t(`report.reasons.${value}.label`),
                        description: t(`report.reasons.${value}.description`),
                    }))}
                    value={reason}
                    onChange={setReason}
                />
                <Button label={t('report.submit')} isBusy={isLoading} onPress={handleSubmit} />
            </SheetBody>
        </Sheet>
    );
}
