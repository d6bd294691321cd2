import { useTranslation } from 'react-i18next';
import TermChip from '@/components/terms/TermChip/TermChip';
import AppText from '@/components/ui/AppText/AppText';
import ChipGroup from '@/components/ui/ChipGroup/ChipGroup';
import { getGlossaryEntry } from '@/content/glossary';
import { useLanguage } from '@/hooks/useLanguage';
import type { GlossaryEntry } from '@/types/glossary';

interface RelatedTermsProps {
    entry: GlossaryEntry;
}

export default function RelatedTerms({ entry }: RelatedTermsProps) {
    const { t } = useTranslation(['concept', 'common']);
    const language = useLanguage();
    const relatedEntries = entry.related.map(getGlossaryEntry);

    /** Adds the category when two terms share a name, as a star and its character shape do. */
    function formatLabel({ key, title, category }: GlossaryEntry): string {
        const isAmbiguous = [entry, ...relatedEntries].some(
            (other) => other.key !== key && other.title[language] === title[language],
        );
        return isAmbiguous ? `${title[language]} · ${t(`category.${category}`)}` : title[language];
    }

    return (
        <ChipGroup>
            <AppText tone="secondary">{t('common:seeAlso')}</AppText>
            {relatedEntries.map((related) => (
                <TermChip key={related.key} concept={{ key: related.key }} label={formatLabel(related)} />
            ))}
        </ChipGroup>
    );
}
