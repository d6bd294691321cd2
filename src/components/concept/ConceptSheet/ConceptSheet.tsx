import { useTranslation } from 'react-i18next';
import TermChip from '@/components/terms/TermChip/TermChip';
import AppText from '@/components/ui/AppText/AppText';
import ChipGroup from '@/components/ui/ChipGroup/ChipGroup';
import Sheet from '@/components/ui/Sheet/Sheet';
import SheetBody from '@/components/ui/SheetBody/SheetBody';
import { getGlossaryEntry } from '@/content/glossary';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useLanguage } from '@/hooks/useLanguage';
import { closeConcept, showPreviousConcept } from '@/store/conceptSlice';

export default function ConceptSheet() {
    const { t } = useTranslation();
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
            subtitle={entry.hanja}
            onClose={() => dispatch(closeConcept())}
            onBack={history.length > 1 ? () => dispatch(showPreviousConcept()) : undefined}
        >
            <SheetBody key={history.length}>
                <AppText variant="reading">{entry.body[language]}</AppText>
                <ChipGroup>
                    <AppText tone="secondary">{t('seeAlso')}</AppText>
                    {entry.related.map((key) => (
                        <TermChip key={key} concept={{ key }} />
                    ))}
                </ChipGroup>
            </SheetBody>
        </Sheet>
    );
}
