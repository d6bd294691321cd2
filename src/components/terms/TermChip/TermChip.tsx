import Chip from '@/components/ui/Chip/Chip';
import { getTermTitle } from '@/content/glossary';
import { useLanguage } from '@/hooks/useLanguage';
import { useOpenConcept } from '@/hooks/useOpenConcept';
import type { Concept } from '@/types/concept';

interface TermChipProps {
    concept: Concept;
    /** Defaults to the term's title. */
    label?: string;
}

export default function TermChip({ concept, label }: TermChipProps) {
    const language = useLanguage();
    const openConcept = useOpenConcept();

    return (
        <Chip
            testID={`term:${concept.key}`}
            label={label ?? getTermTitle(concept.key, language)}
            onPress={() => openConcept(concept)}
        />
    );
}
