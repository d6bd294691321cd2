import { getNapeumRow, getSexagenaryIndex, getVoidRow } from '@/engine';
import type { WorkingBlock } from '@/types/working';
import { createBranchGroup, createPillarGroup, formatGroups } from '../characterGroups';
import { getTermTitle } from '../glossary';
import type { SubjectOf, Wording } from './wording';

export function buildNapeumWorking({ pillar }: SubjectOf<'napeum'>, { t, language }: Wording): WorkingBlock[] {
    const { napeum, element, pillars } = getNapeumRow(pillar);
    const elementName = getTermTitle(`element.${element}`, language);
    const nodes = [
        { value: [createPillarGroup(pillar)], caption: t('cyclePosition', { number: getSexagenaryIndex(pillar) + 1 }) },
        { value: pillars.map(createPillarGroup), caption: t('napeum.pair') },
        { value: napeum, caption: getTermTitle(`napeum.${napeum}`, language) },
    ];
    return [
        { type: 'flow', nodes },
        { type: 'text', text: t('napeum.explanation', { hanja: napeum.slice(-1), element: elementName }) },
    ];
}

export function buildVoidWorking(
    { dayPillar, positions }: SubjectOf<'void'>,
    { t, language, script }: Wording,
): WorkingBlock[] {
    const { pillars, voidBranches } = getVoidRow(dayPillar);
    const voidGroups = voidBranches.map(createBranchGroup);
    const voidTitle = getTermTitle('basics.void', language);
    const nodes = [
        { value: [createPillarGroup(dayPillar)], caption: t('parts.day.pillar') },
        { value: [createPillarGroup(pillars[0])], caption: t('void.firstPillar') },
        { value: voidGroups, caption: voidTitle },
    ];
    const text = t('void.explanation', {
        firstPillar: formatGroups([createPillarGroup(pillars[0])], script),
        branches: formatGroups(voidGroups, script),
    });
    const cells = [
        ...pillars.map((pillar) => ({
            characters: createPillarGroup(pillar),
            isCurrent: pillar.stem === dayPillar.stem,
        })),
        ...voidGroups.map((characters) => ({ characters, caption: voidTitle })),
    ];
    const blocks: WorkingBlock[] = [
        { type: 'flow', nodes },
        { type: 'text', text },
        { type: 'sequence', columnCount: 6, cells },
    ];
    if (positions) {
        const parts = positions.map((position) => t(`parts.${position}.branch`).toLowerCase()).join(', ');
        blocks.push({ type: 'text', text: positions.length > 0 ? t('void.found', { parts }) : t('void.notFound') });
    }
    return blocks;
}
