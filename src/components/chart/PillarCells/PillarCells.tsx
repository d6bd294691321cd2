import CharacterText from '@/components/terms/CharacterText/CharacterText';
import TermButton from '@/components/terms/TermButton/TermButton';
import { getCharacterKey } from '@/content/characters';
import {
    createHiddenStemsConcept,
    createLifeStageConcept,
    createNapeumConcept,
    createTenGodConcept,
    createTwelveStarConcept,
} from '@/content/concepts';
import { getTermShortTitle, getTermTitle } from '@/content/glossary';
import { type Pillar, type PillarAnalysis, readPillar } from '@/engine';
import { useLanguage } from '@/hooks/useLanguage';
import { FontSizes } from '@/Theme';
import ColumnCell from '../ColumnCell/ColumnCell';
import ColumnTile from '../ColumnTile/ColumnTile';
import type { ColumnMetrics } from '../PillarBoard/columnMetrics';
import { styles } from './PillarCells.styles';

interface PillarCellsProps {
    pillar: Pillar;
    analysis: PillarAnalysis;
    isDayPillar: boolean;
    metrics: ColumnMetrics;
}

/** The rows of one column, from the stem's ten god down to the sound element. */
export default function PillarCells({ pillar, analysis, isDayPillar, metrics }: PillarCellsProps) {
    const language = useLanguage();
    const { stem, branch } = pillar;
    const { gender } = analysis;
    const dayStem = analysis.pillars.day.stem;
    const { hiddenStems, isVoid } = readPillar(analysis, pillar);
    const hiddenReadings = hiddenStems.map((hidden) =>
        getTermShortTitle(getCharacterKey('stem', hidden.stem), language),
    );
    const napeumConcept = createNapeumConcept(pillar);

    return (
        <>
            <ColumnCell
                concept={isDayPillar ? { key: 'basics.dayStem' } : createTenGodConcept(dayStem, 'stem', stem, gender)}
                metrics={metrics}
            />
            <ColumnTile kind="stem" index={stem} size={metrics.tileSize} isDayStem={isDayPillar} />
            <ColumnTile kind="branch" index={branch} size={metrics.tileSize} isVoid={isVoid} />
            <ColumnCell concept={createTenGodConcept(dayStem, 'branch', branch, gender)} metrics={metrics} />
            <TermButton
                concept={createHiddenStemsConcept(dayStem, branch, gender)}
                aria-label={`${getTermTitle('basics.hiddenStems', language)}: ${hiddenReadings.join(', ')}`}
                style={[styles.hiddenStems, { height: metrics.rowHeight }]}
            >
                <CharacterText
                    characters={hiddenStems.map((hidden) => ({ kind: 'stem', index: hidden.stem }))}
                    fontSize={metrics.isCompact ? FontSizes.caption : FontSizes.subtitle}
                />
            </TermButton>
            <ColumnCell concept={createLifeStageConcept(dayStem, branch)} metrics={metrics} />
            <ColumnCell concept={createTwelveStarConcept(analysis, branch)} metrics={metrics} />
            {!metrics.isCompact && (
                <ColumnCell
                    concept={napeumConcept}
                    label={getTermShortTitle(napeumConcept.key, language)}
                    metrics={metrics}
                    tone="secondary"
                />
            )}
        </>
    );
}
