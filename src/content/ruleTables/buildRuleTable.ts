import type { RelationRule, StarKey } from '@/engine';
import type { Concept } from '@/types/concept';
import type { RuleTable } from '@/types/working';
import type { Wording } from '../working/wording';
import {
    buildFamilyTable,
    buildHiddenStemTable,
    buildNapeumTable,
    buildRelationTable,
    buildStrengthScoreTable,
    buildVoidTable,
} from './listTables';
import { buildLifeStageTable, buildTenGodTable, buildTwelveStarTable } from './matrixTables';
import { buildStarTable } from './starTable';

/** The engine's whole table for a term, with the row and column of `subject` marked; `null` if the term has none. */
export function buildRuleTable({ key, subject }: Concept, wording: Wording): RuleTable | null {
    const [category, id] = key.split('.');

    // An overview entry, such as `basics.tenGods`, shares the table of the category that it introduces.
    switch (category === 'basics' ? id : category) {
        case 'star':
            return buildStarTable(id as StarKey, subject?.type === 'star' ? subject.match : undefined, wording);
        case 'tenGod':
        case 'tenGods':
            return buildTenGodTable(id, subject?.type === 'tenGod' ? subject.dayStem : undefined, wording);
        case 'lifeStage':
        case 'lifeStages':
        case 'hiddenStemStages':
            return buildLifeStageTable(id, subject?.type === 'lifeStage' ? subject.stem : undefined, wording);
        case 'twelveStar':
        case 'twelveStars':
            return buildTwelveStarTable(id, subject?.type === 'twelveStar' ? subject.basisBranch : undefined, wording);
        case 'relation':
            return buildRelationTable(
                id as RelationRule['term'],
                subject?.type === 'relation' ? subject.relation : undefined,
                wording,
            );
        case 'napeum':
            return buildNapeumTable(id, wording);
        case 'void':
            return buildVoidTable(subject?.type === 'void' ? subject.dayPillar : undefined, wording);
        case 'hiddenStems':
        case 'mainQi':
            return buildHiddenStemTable(subject?.type === 'hiddenStems' ? subject.branch : undefined, wording);
        case 'kinship':
        case 'sixRelations':
            return buildFamilyTable(id, wording);
        case 'strengthScore':
            return buildStrengthScoreTable(wording);
        default:
            return null;
    }
}
