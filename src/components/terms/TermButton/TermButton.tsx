import Touchable, { type TouchableProps } from '@/components/ui/Touchable/Touchable';
import { getTermTitle } from '@/content/glossary';
import { useLanguage } from '@/hooks/useLanguage';
import { useOpenConcept } from '@/hooks/useOpenConcept';
import type { Concept } from '@/types/concept';

interface TermButtonProps extends Omit<TouchableProps, 'onPress'> {
    concept: Concept;
}

/** Makes its children open the Concept Sheet. */
export default function TermButton({ concept, ...touchableProps }: TermButtonProps) {
    const language = useLanguage();
    const openConcept = useOpenConcept();

    return (
        <Touchable
            testID={`term:${concept.key}`}
            aria-label={getTermTitle(concept.key, language)}
            onPress={() => openConcept(concept)}
            {...touchableProps}
        />
    );
}
