import {
    type Branch,
    getLifeStageRow,
    getTenGod,
    getTwelveStarRow,
    LIFE_STAGES,
    type Stem,
    STEMS,
    TEN_GODS,
    TWELVE_STARS,
} from '@/engine';
import type { GlossaryCategory } from '@/types/glossary';
import type { CharacterGroup, RuleTable } from '@/types/working';
import { createRelationGroup, createStemGroup } from '../characterGroups';
import type { CharacterKind } from '../characters';
import { getTermShortTitle } from '../glossary';
import { listThreeHarmonies } from '../working/rowWorking';
import type { Wording } from '../working/wording';

const ALL_STEMS: Stem[] = [...STEMS].map((_, stem) => stem);

interface MatrixColumn {
    header: CharacterGroup;
    /** The glossary id of each stem or branch, indexed by that character. */
    idsByCharacter: string[];
    isCurrent: boolean;
}

interface Matrix {
    category: Extract<GlossaryCategory, 'tenGod' | 'lifeStage' | 'twelveStar'>;
    rowIds: readonly string[];
    cellKind: CharacterKind;
    columns: MatrixColumn[];
}

function buildMatrix(
    { category, rowIds, cellKind, columns }: Matrix,
    currentId: string,
    { t, language }: Wording,
): RuleTable {
    const currentIndex = columns.findIndex(({ isCurrent }) => isCurrent);
    return {
        header: [t(`table.${category}.corner`), ...columns.map(({ header }) => [header])],
        rows: rowIds.map((id) => ({
            cells: [
                getTermShortTitle(`${category}.${id}`, language),
                ...columns.map(({ idsByCharacter }) => [[{ kind: cellKind, index: idsByCharacter.indexOf(id) }]]),
            ],
            isCurrent: id === currentId,
        })),
        // The names take a quarter of the width.
        columnWeights: [columns.length / 3],
        isMatrix: true,
        currentColumnIndex: currentIndex === -1 ? undefined : currentIndex + 1,
        note: t(`table.${category}.note`),
    };
}

function listStemColumns(getRow: (stem: Stem) => string[], currentStem: Stem | undefined): MatrixColumn[] {
    return ALL_STEMS.map((stem) => ({
        header: createStemGroup(stem),
        idsByCharacter: getRow(stem),
        isCurrent: stem === currentStem,
    }));
}

export function buildTenGodTable(currentId: string, currentDayStem: Stem | undefined, wording: Wording): RuleTable {
    const columns = listStemColumns((dayStem) => ALL_STEMS.map((stem) => getTenGod(dayStem, stem)), currentDayStem);
    return buildMatrix({ category: 'tenGod', rowIds: TEN_GODS, cellKind: 'stem', columns }, currentId, wording);
}

export function buildLifeStageTable(currentId: string, currentStem: Stem | undefined, wording: Wording): RuleTable {
    const columns = listStemColumns(getLifeStageRow, currentStem);
    return buildMatrix({ category: 'lifeStage', rowIds: LIFE_STAGES, cellKind: 'branch', columns }, currentId, wording);
}

export function buildTwelveStarTable(currentId: string, basisBranch: Branch | undefined, wording: Wording): RuleTable {
    const columns = listThreeHarmonies().map((harmony) => ({
        header: createRelationGroup(harmony),
        idsByCharacter: getTwelveStarRow(harmony.characters[0]),
        isCurrent: harmony.characters.some((branch) => branch === basisBranch),
    }));
    return buildMatrix(
        { category: 'twelveStar', rowIds: TWELVE_STARS, cellKind: 'branch', columns },
        currentId,
        wording,
    );
}
