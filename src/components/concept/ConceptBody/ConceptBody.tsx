import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '@/components/ui/AppText/AppText';
import Banner from '@/components/ui/Banner/Banner';
import Disclosure from '@/components/ui/Disclosure/Disclosure';
import SheetBody from '@/components/ui/SheetBody/SheetBody';
import { getGlossaryEntry, listDisplayedAliases } from '@/content/glossary';
import { buildRuleTable } from '@/content/ruleTables/buildRuleTable';
import { TEN_GODS } from '@/engine';
import { useWording } from '@/hooks/useWording';
import type { Concept } from '@/types/concept';
import FamilyCard from '../FamilyCard/FamilyCard';
import RelatedTerms from '../RelatedTerms/RelatedTerms';
import RuleTableView from '../RuleTableView/RuleTableView';
import WorkingCard from '../WorkingCard/WorkingCard';

interface ConceptBodyProps {
    concept: Concept;
}

export default memo(function ConceptBody({ concept }: ConceptBodyProps) {
    const { t } = useTranslation('concept');
    const wording = useWording();
    const { language } = wording;
    const { key, subject } = concept;
    const entry = getGlossaryEntry(key);
    const aliases = listDisplayedAliases(entry, language);
    const table = buildRuleTable(concept, wording);
    const tenGod = TEN_GODS.find((id) => key === `tenGod.${id}`);

    return (
        <SheetBody>
            <AppText variant="reading">{entry.body[language]}</AppText>
            {aliases.length > 0 && <AppText tone="secondary">{t('aliases', { aliases: aliases.join(', ') })}</AppText>}
            {entry.status && <Banner message={t(`status.${entry.status}`)} />}
            {subject && <WorkingCard subject={subject} />}
            {tenGod && <FamilyCard tenGod={tenGod} gender={subject?.type === 'tenGod' ? subject.gender : undefined} />}
            {table && (
                <Disclosure title={t('wholeTable')}>
                    <RuleTableView table={table} />
                </Disclosure>
            )}
            {entry.schools && (
                <Disclosure title={t('schoolsDiffer')}>
                    <AppText variant="reading">{entry.schools[language]}</AppText>
                </Disclosure>
            )}
            <RelatedTerms entry={entry} />
        </SheetBody>
    );
});
