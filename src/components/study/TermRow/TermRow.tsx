import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import Tile from '@/components/terms/Tile/Tile';
import { formatOtherNames } from '@/content/glossary';
import { BRANCHES, STEMS } from '@/engine';
import { useLanguage } from '@/hooks/useLanguage';
import { useOpenConcept } from '@/hooks/useOpenConcept';
import { Sizes } from '@/Theme';
import type { GlossaryEntry } from '@/types/glossary';
import StudyRow from '../StudyRow/StudyRow';

const CHARACTERS_BY_KIND = { stem: STEMS, branch: BRANCHES };

interface TermRowProps {
    entry: GlossaryEntry;
    hasExcerpt?: boolean;
    /** Shown after the entry's names, to say why a search found it. */
    matchedAlias?: string;
}

export default memo(function TermRow({ entry, hasExcerpt, matchedAlias }: TermRowProps) {
    const { t } = useTranslation('concept');
    const language = useLanguage();
    const openConcept = useOpenConcept();
    const { key, category, hanja, title, body } = entry;

    return (
        <StudyRow
            testID={`term:${key}`}
            title={title[language]}
            otherNames={[formatOtherNames(entry, language), matchedAlias].filter(Boolean).join(' · ')}
            category={t(`category.${category}`)}
            excerpt={hasExcerpt ? body[language] : undefined}
            tiles={
                (category === 'stem' || category === 'branch') && (
                    <Tile kind={category} index={CHARACTERS_BY_KIND[category].indexOf(hanja)} size={Sizes.rowTile} />
                )
            }
            onPress={() => openConcept({ key })}
        />
    );
});
