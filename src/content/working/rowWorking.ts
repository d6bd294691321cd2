import {
    type Branch,
    getLifeStageRow,
    getRelationTable,
    getStemPolarity,
    getTwelveStarRow,
    LIFE_STAGES,
    type RelationRule,
    TWELVE_STARS,
} from '@/engine';
import type { Language } from '@/types/settings';
import type { FlowNode, WorkingBlock } from '@/types/working';
import { createBranchGroup, createRelationGroup, createStemGroup, formatGroups } from '../characterGroups';
import { getTermShortTitle, getTermTitle } from '../glossary';
import type { SubjectOf, Wording } from './wording';

const COLUMN_COUNT = 4;

/** The four complete three-harmony groups, without their halves. */
export function listThreeHarmonies(): RelationRule[] {
    return getRelationTable('threeHarmony').filter(({ term }) => term === 'threeHarmony');
}

/** Lays out `row`, which is indexed by branch, in the order of `cycle`. */
function createRowSequence(
    category: 'lifeStage' | 'twelveStar',
    cycle: readonly string[],
    row: string[],
    currentBranch: Branch,
    language: Language,
): WorkingBlock {
    const cells = cycle.map((id) => ({
        characters: createBranchGroup(row.indexOf(id)),
        caption: getTermShortTitle(`${category}.${id}`, language),
        isCurrent: id === row[currentBranch],
    }));
    return { type: 'sequence', columnCount: COLUMN_COUNT, cells };
}

export function buildLifeStageWorking(
    { stem, branch }: SubjectOf<'lifeStage'>,
    { t, language, script }: Wording,
): WorkingBlock[] {
    const row = getLifeStageRow(stem);
    const ordinal = LIFE_STAGES.indexOf(row[branch]) + 1;
    const nodes: FlowNode[] = [
        { value: [createStemGroup(stem)], caption: t('stem') },
        { value: [createBranchGroup(branch)], caption: t('branch'), connector: 'plus' },
        {
            value: getTermTitle(`lifeStage.${row[branch]}`, language),
            caption: t('lifeStage.position', { number: ordinal }),
        },
    ];
    const text = t(`lifeStage.${getStemPolarity(stem)}`, {
        stem: formatGroups([createStemGroup(stem)], script),
        firstBranch: formatGroups([createBranchGroup(row.indexOf(LIFE_STAGES[0]))], script),
        branch: formatGroups([createBranchGroup(branch)], script),
        number: ordinal,
    });
    return [
        { type: 'flow', nodes },
        { type: 'text', text },
        createRowSequence('lifeStage', LIFE_STAGES, row, branch, language),
    ];
}

export function buildTwelveStarWorking(
    { basis, basisBranch, branch }: SubjectOf<'twelveStar'>,
    { t, language, script }: Wording,
): WorkingBlock[] {
    const row = getTwelveStarRow(basisBranch);
    const harmonyGroups = listThreeHarmonies()
        .filter(({ characters }) => characters.includes(basisBranch))
        .map(createRelationGroup);
    const nodes = [
        { value: [createBranchGroup(basisBranch)], caption: t(`parts.${basis}.branch`) },
        { value: harmonyGroups, caption: getTermTitle('relation.threeHarmony', language) },
        { value: [createBranchGroup(branch)], caption: getTermTitle(`twelveStar.${row[branch]}`, language) },
    ];
    const text = t('twelveStar.explanation', {
        basis: t(`parts.${basis}.branch`).toLowerCase(),
        group: formatGroups(harmonyGroups, script),
        firstBranch: formatGroups([createBranchGroup(row.indexOf(TWELVE_STARS[0]))], script),
        branch: formatGroups([createBranchGroup(branch)], script),
        number: TWELVE_STARS.indexOf(row[branch]) + 1,
    });
    return [
        { type: 'flow', nodes },
        { type: 'text', text },
        createRowSequence('twelveStar', TWELVE_STARS, row, branch, language),
    ];
}
