import { useTranslation } from 'react-i18next';
import TermChip from '@/components/terms/TermChip/TermChip';
import ChipGroup from '@/components/ui/ChipGroup/ChipGroup';
import Field from '@/components/ui/Field/Field';
import type { GlossaryKey } from '@/types/glossary';

interface FormTermsProps {
    termKeys: readonly GlossaryKey[];
}

/** Links to the explanations of terms that label controls, where a press would change the value. */
export default function FormTerms({ termKeys }: FormTermsProps) {
    const { t } = useTranslation('chartInput');

    return (
        <Field label={t('terms')}>
            <ChipGroup>
                {termKeys.map((key) => (
                    <TermChip key={key} concept={{ key }} />
                ))}
            </ChipGroup>
        </Field>
    );
}
