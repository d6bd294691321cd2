import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import RadioList from '@/components/ui/RadioList/RadioList';
import Sheet from '@/components/ui/Sheet/Sheet';
import SheetBody from '@/components/ui/SheetBody/SheetBody';
import { formatPillar } from '@/content/characters';
import { getTermTitle } from '@/content/glossary';
import { formatPeriodYears } from '@/content/yearRange';
import type { MajorLuck } from '@/engine';
import { useCurrentChart } from '@/hooks/useCurrentChart';
import { useLanguage } from '@/hooks/useLanguage';
import { useSetting } from '@/hooks/useSettings';
import ColumnHeader from '../ColumnHeader/ColumnHeader';

interface PeriodSelectProps {
    label: string;
    selectedPeriod: MajorLuck;
    currentPeriod: MajorLuck | null;
    onSelect: (periodIndex: number) => void;
}

export default function PeriodSelect({ label, selectedPeriod, currentPeriod, onSelect }: PeriodSelectProps) {
    const { t } = useTranslation('compare');
    const language = useLanguage();
    const script = useSetting('script');
    const { chart } = useCurrentChart();
    const [isOpen, setIsOpen] = useState(false);
    const options = chart.daewoon.map((period) => ({
        value: String(period.index),
        label: `${formatPillar(period, script)} · ${formatPeriodYears(period)}`,
        description: t(period === currentPeriod ? 'luck.currentStartAge' : 'luck.startAge', { age: period.startAge }),
    }));

    function handleChange(value: string) {
        setIsOpen(false);
        onSelect(Number(value));
    }

    return (
        <>
            <ColumnHeader
                title={formatPeriodYears(selectedPeriod)}
                action={{ label, onPress: () => setIsOpen(true) }}
            />
            <Sheet isOpen={isOpen} title={label} onClose={() => setIsOpen(false)}>
                <SheetBody>
                    <RadioList
                        label={getTermTitle('luck.major', language)}
                        options={options}
                        value={String(selectedPeriod.index)}
                        onChange={handleChange}
                    />
                </SheetBody>
            </Sheet>
        </>
    );
}
