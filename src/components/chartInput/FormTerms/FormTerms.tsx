import { useTranslation } from 'react-i18next';
import TermChip from '@/components/terms/TermChip/TermChip';
import ChipGroup from '@/components/ui/ChipGroup/ChipGroup';
import Field from '@/components/ui/Field/Field';
import type { GlossaryKey } from '@/types/glossary';

const TERM_KEYS: GlossaryKey[] = [
    'time.lunarCalendar',
    'time.leapMonth',
    'time.hourUnknown',
    'time.correctedTime',
    'time.trueSolarTime',
    'time.ratHour',
];

export default function FormTerms() {
    const { t } = useTranslation('chartInput');

    return (
        <Field label={t('terms')}>
            <ChipGroup>
                {TERM_KEYS.map((key) => (
                    <TermChip key={key} concept={{ key }} />
                ))}
            </ChipGroup>
        </Field>
    );
}
