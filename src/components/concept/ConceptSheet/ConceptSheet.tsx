import { useTranslation } from 'react-i18next';
import Sheet from '@/components/ui/Sheet/Sheet';
import { formatOtherNames, getGlossaryEntry } from '@/content/glossary';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useLanguage } from '@/hooks/useLanguage';
import { closeConcept, showPreviousConcept } from '@/store/conceptSlice';
import ConceptBody from '../ConceptBody/ConceptBody';

export default function ConceptSheet() {
    const { t } = useTranslation('concept');
    const language = useLanguage();
    const dispatch = useAppDispatch();
    const { isOpen, history } = useAppSelector((state) => state.concept);
    const concept = history.at(-1);
    if (!concept) {
        return null;
    }
    const entry = getGlossaryEntry(concept.key);

    return (
        <Sheet
            isOpen={isOpen}
            title={entry.title[language]}
            subtitle={`${formatOtherNames(entry, language)} · ${t(`category.${entry.category}`)}`}
            onClose={() => dispatch(closeConcept())}
            onBack={history.length > 1 ? () => dispatch(showPreviousConcept()) : undefined}
        >
            {/* The key resets the scroll position and the accordions for each term. */}
            <ConceptBody key={`${history.length}:${concept.key}`} concept={concept} />
        </Sheet>
    );
}
