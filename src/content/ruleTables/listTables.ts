import { UNKNOWN_VALUE } from '@/Constants';
import {
    type Branch,
    BRANCHES,
    GENDERS,
    getFamilyMembers,
    getHiddenStems,
    getNapeumRow,
    getRelationTable,
    getStrengthScore,
    getVoidBranches,
    getVoidRow,
    HIDDEN_STEM_ROLES,
    LIFE_STAGES,
    type Pillar,
    type RelationRule,
    SEXAGENARY_CYCLE,
    TEN_GODS,
} from '@/engine';
import type { RuleTable } from '@/types/working';
import { createBranchGroup, createPillarGroup, createRelationGroup, createStemGroup } from '../characterGroups';
import { getTermTitle } from '../glossary';
import type { Wording } from '../working/wording';

/** Each distinct row of a table that divides the sixty pillars into groups. */
function listCycleRows<Row extends { pillars: Pillar[] }>(getRow: (pillar: Pillar) => Row): Row[] {
    return SEXAGENARY_CYCLE.map(getRow).filter(({ pillars }, index) => pillars[0] === SEXAGENARY_CYCLE[index]);
}

export function buildRelationTable(
    term: RelationRule['term'],
    current: RelationRule | undefined,
    { t, language }: Wording,
): RuleTable {
    const rules = getRelationTable(term);
    const hasVariants = rules.some((rule) => rule.term !== term);
    const hasResults = rules.some(({ resultElement }) => resultElement);
    return {
        header: [
            t('table.members'),
            ...(hasVariants ? [t('table.name')] : []),
            ...(hasResults ? [t('relation.result')] : []),
        ],
        rows: rules.map((rule) => ({
            cells: [
                [createRelationGroup(rule)],
                ...(hasVariants ? [getTermTitle(`relation.${rule.term}`, language)] : []),
                ...(rule.resultElement ? [getTermTitle(`element.${rule.resultElement}`, language)] : []),
            ],
            isCurrent: rule.characters.join() === current?.characters.join(),
        })),
        columnWeights: [1, 2],
    };
}

export function buildNapeumTable(currentId: string, { t, language }: Wording): RuleTable {
    return {
        header: [t('table.pillars'), getTermTitle('basics.napeum', language)],
        rows: listCycleRows(getNapeumRow).map(({ napeum, pillars }) => ({
            cells: [pillars.map(createPillarGroup), `${napeum} ${getTermTitle(`napeum.${napeum}`, language)}`],
            isCurrent: napeum === currentId,
        })),
        columnWeights: [1, 2],
    };
}

export function buildVoidTable(dayPillar: Pillar | undefined, { t, language }: Wording): RuleTable {
    const currentBranch = dayPillar && getVoidBranches(dayPillar)[0];
    return {
        header: [t('parts.day.pillar'), getTermTitle('basics.void', language)],
        rows: listCycleRows(getVoidRow).map(({ pillars, voidBranches }) => ({
            cells: [pillars.map(createPillarGroup), voidBranches.map(createBranchGroup)],
            isCurrent: voidBranches[0] === currentBranch,
        })),
        columnWeights: [2.8],
    };
}

export function buildHiddenStemTable(currentBranch: Branch | undefined, { t }: Wording): RuleTable {
    return {
        header: [t('branch'), ...HIDDEN_STEM_ROLES.map((role) => t(`hiddenStems.${role}`)), t('table.days')],
        rows: [...BRANCHES].map((_, branch) => {
            const hiddenStems = getHiddenStems(branch);
            const stemCells = HIDDEN_STEM_ROLES.map((role) => {
                const hiddenStem = hiddenStems.find((candidate) => candidate.role === role);
                return hiddenStem ? [createStemGroup(hiddenStem.stem)] : UNKNOWN_VALUE;
            });
            return {
                cells: [[createBranchGroup(branch)], ...stemCells, hiddenStems.map(({ days }) => days).join('·')],
                isCurrent: branch === currentBranch,
            };
        }),
        columnWeights: [1, 1.2, 1, 1, 1.4],
    };
}

export function buildFamilyTable(currentId: string, { t, language }: Wording): RuleTable {
    return {
        header: [t('category.tenGod'), ...GENDERS.map((gender) => t(`family.${gender}`))],
        rows: TEN_GODS.map((tenGod) => {
            const families = GENDERS.map((gender) => getFamilyMembers(tenGod, gender));
            const memberCells = families.map(({ sixRelations, extended }) =>
                [
                    ...sixRelations.map((member) => getTermTitle(`kinship.${member}`, language)),
                    ...extended.map((member) => t(`family.extended.${member}`)),
                ].join(', '),
            );
            return {
                cells: [getTermTitle(`tenGod.${tenGod}`, language), ...memberCells],
                isCurrent: families.some(({ sixRelations }) => sixRelations.some((member) => member === currentId)),
            };
        }),
        columnWeights: [0.7],
    };
}

export function buildStrengthScoreTable({ t, language }: Wording): RuleTable {
    return {
        header: [t('category.lifeStage'), getTermTitle('basics.strengthScore', language)],
        rows: LIFE_STAGES.map((stage) => ({
            cells: [getTermTitle(`lifeStage.${stage}`, language), String(getStrengthScore(stage))],
            isCurrent: false,
        })),
        columnWeights: [1],
    };
}
