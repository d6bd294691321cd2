import { useTranslation } from 'react-i18next';
import Segments from '@/components/ui/Segments/Segments';
import { PILLAR_POSITIONS } from '@/engine';
import type { OverlayUnit, PeriodOverlay } from '@/hooks/usePeriodOverlay';
import PeriodStepper from '../PeriodStepper/PeriodStepper';

const UNITS: OverlayUnit[] = ['none', ...PILLAR_POSITIONS];

interface PeriodPickerProps {
    overlay: PeriodOverlay;
}

export default function PeriodPicker({ overlay }: PeriodPickerProps) {
    const { t } = useTranslation('compass');
    const { unit, span, isCurrent, selectUnit, selectInstant } = overlay;
    const options = UNITS.map((value) => ({ value, label: t(`units.${value}`) }));

    return (
        <>
            <Segments label={t('units.label')} isLabelHidden options={options} value={unit} onChange={selectUnit} />
            {span && <PeriodStepper span={span} isCurrent={isCurrent} onSelectInstant={selectInstant} />}
        </>
    );
}
