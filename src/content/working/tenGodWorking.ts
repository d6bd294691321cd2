import { explainTenGod, getHiddenStems, getMainQi, type StemNature, STEMS, type TenGodEvidence } from '@/engine';
import type { CalculationStep, FlowNode, WorkingBlock } from '@/types/working';
import { createBranchGroup, createStemGroup, formatGroups } from '../characterGroups';
import { createTenGodConcept } from '../concepts';
import { getTermTitle } from '../glossary';
import type { SubjectOf, Wording } from './wording';

// An arrow points from the element that acts to the element acted on.
const RELATION_CONNECTORS = {
    same: 'equals',
    generates: 'forward',
    controls: 'forward',
    controlledBy: 'backward',
    generatedBy: 'backward',
} as const;

function createNatureNode({ stem, element, polarity }: StemNature, role: string, { t, language }: Wording): FlowNode {
    const nature = t('tenGod.nature', {
        polarity: t(`polarity.${polarity}`),
        element: getTermTitle(`element.${element}`, language),
    });
    return { value: [createStemGroup(stem)], caption: `${role}\n${nature}` };
}

function listComparisonSteps(evidence: TenGodEvidence, { t, language }: Wording): CalculationStep[] {
    const { tenGod, day, other, relation, isSamePolarity } = evidence;
    const [firstCandidate, secondCandidate] = [...STEMS]
        .map((_, stem) => explainTenGod(day.stem, stem))
        .filter((candidate) => candidate.relation === relation)
        .map((candidate) => getTermTitle(`tenGod.${candidate.tenGod}`, language));
    return [
        {
            label: t('tenGod.compareElements'),
            value: t(`tenGod.${relation}.summary`, {
                day: getTermTitle(`element.${day.element}`, language),
                other: getTermTitle(`element.${other.element}`, language),
            }),
            detail: t(`tenGod.${relation}.detail`, { firstCandidate, secondCandidate }),
        },
        {
            label: t('tenGod.comparePolarities'),
            value: `${t(`polarity.${day.polarity}`)} · ${t(`polarity.${other.polarity}`)}`,
            detail: t(isSamePolarity ? 'tenGod.samePolarity' : 'tenGod.oppositePolarity', {
                tenGod: getTermTitle(`tenGod.${tenGod}`, language),
            }),
        },
    ];
}

export function buildTenGodWorking({ dayStem, part, index }: SubjectOf<'tenGod'>, wording: Wording): WorkingBlock[] {
    const { t, script } = wording;
    const isBranch = part === 'branch';
    const evidence = explainTenGod(dayStem, isBranch ? getMainQi(index) : index);
    const otherRole = isBranch
        ? t('tenGod.mainQiOf', { branch: formatGroups([createBranchGroup(index)], script) })
        : t('stem');
    const nodes: FlowNode[] = [
        createNatureNode(evidence.day, t('parts.day.stem'), wording),
        {
            ...createNatureNode(evidence.other, otherRole, wording),
            connector: RELATION_CONNECTORS[evidence.relation],
            connectorLabel: t(`tenGod.${evidence.relation}.arrow`),
        },
    ];
    const steps = listComparisonSteps(evidence, wording);
    if (isBranch) {
        steps.unshift({
            label: t('tenGod.findMainQi'),
            value: `${formatGroups([createBranchGroup(index)], script)} → ${formatGroups([createStemGroup(evidence.other.stem)], script)}`,
            detail: t('tenGod.mainQiDetail'),
        });
    }
    return [
        { type: 'flow', nodes },
        { type: 'steps', steps },
    ];
}

export function buildHiddenStemsWorking(
    { dayStem, branch, gender }: SubjectOf<'hiddenStems'>,
    { t, script }: Wording,
): WorkingBlock[] {
    const hiddenStems = getHiddenStems(branch);
    const nodes = [
        { value: [createBranchGroup(branch)], caption: t('branch') },
        { value: [hiddenStems.flatMap(({ stem }) => createStemGroup(stem))], caption: t('hiddenStems.holds') },
    ];
    const cells = hiddenStems.map(({ stem, role, days }) => ({
        characters: createStemGroup(stem),
        caption: `${t(`hiddenStems.${role}`)}\n${t('units.days', { count: days })}`,
        concept: createTenGodConcept(dayStem, 'stem', stem, gender),
    }));
    return [
        { type: 'flow', nodes },
        {
            type: 'text',
            text: t('hiddenStems.explanation', { dayStem: formatGroups([createStemGroup(dayStem)], script) }),
        },
        { type: 'sequence', columnCount: cells.length, cells },
    ];
}
