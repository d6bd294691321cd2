import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ChartPicker from '@/components/library/ChartPicker/ChartPicker';
import Card from '@/components/ui/Card/Card';
import Chip from '@/components/ui/Chip/Chip';
import ListRow from '@/components/ui/ListRow/ListRow';
import Sheet from '@/components/ui/Sheet/Sheet';
import SwitchRow from '@/components/ui/SwitchRow/SwitchRow';
import { computePillars } from '@/engine';
import type { PostFormControl } from '@/hooks/community/usePostForm';
import { buildChartSnapshot } from '@/services/community/chartSnapshot';
import type { ChartProfile } from '@/types/chartProfile';
import SnapshotPreview from '../SnapshotPreview/SnapshotPreview';

interface ChartAttachmentFieldProps {
    control: PostFormControl;
    isReadOnly: boolean;
}

export default function ChartAttachmentField({ control, isReadOnly }: ChartAttachmentFieldProps) {
    const { t } = useTranslation('community');
    const { field: chart } = useController({ control, name: 'chart' });
    const { field: isNameShared } = useController({ control, name: 'isNameShared' });
    const [isPickerOpen, setIsPickerOpen] = useState(false);

    function handleOpenPicker() {
        setIsPickerOpen(true);
    }

    function handleSelect(profile: ChartProfile) {
        const { pillars } = computePillars(profile);
        // Consent to share one chart's name does not extend to the next chart.
        isNameShared.onChange(false);
        chart.onChange(
            buildChartSnapshot({ pillars, gender: profile.gender, name: profile.name }, { includesName: true }),
        );
        setIsPickerOpen(false);
    }

    return (
        <>
            {chart.value ? (
                <Card
                    title={t('chart.previewTitle')}
                    accessory={
                        <Chip label={t('chart.remove')} disabled={isReadOnly} onPress={() => chart.onChange(null)} />
                    }
                >
                    <SnapshotPreview snapshot={buildChartSnapshot(chart.value, { includesName: isNameShared.value })} />
                    {chart.value.name !== undefined && (
                        <SwitchRow
                            title={t('chart.shareName')}
                            description={chart.value.name}
                            value={isNameShared.value}
                            disabled={isReadOnly}
                            onChange={isNameShared.onChange}
                        />
                    )}
                </Card>
            ) : (
                <Card>
                    <ListRow
                        icon="grid-outline"
                        title={t('chart.attach')}
                        description={t('chart.attachDescription')}
                        disabled={isReadOnly}
                        onPress={handleOpenPicker}
                    />
                </Card>
            )}
            <Sheet isOpen={isPickerOpen} title={t('chart.attach')} isFullHeight onClose={() => setIsPickerOpen(false)}>
                <ChartPicker onSelect={handleSelect} />
            </Sheet>
        </>
    );
}
