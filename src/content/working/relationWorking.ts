import { getStemElement } from '@/engine';
import type { FlowNode, WorkingBlock } from '@/types/working';
import { createRelationGroup, formatGroups } from '../characterGroups';
import { getTermTitle } from '../glossary';
import { formatPillarPart, type SubjectOf, type Wording } from './wording';

export function buildRelationWorking({ relation }: SubjectOf<'relation'>, wording: Wording): WorkingBlock[] {
    const { t, language, script } = wording;
    const { term, part, characters, members, resultElement } = relation;
    const group = createRelationGroup(relation);
    const isControl = term === 'stemControl';
    const nodes = group.map((character, index): FlowNode => ({
        value: [[character]],
        caption: formatPillarPart(members[index], part, wording),
        connector: isControl ? 'forward' : 'plus',
        connectorLabel: isControl ? t('tenGod.controls.arrow') : undefined,
    }));
    const sentences = [
        t('relation.row', { characters: formatGroups([group], script) }),
        t(term === 'threeWonders' ? 'relation.consecutive' : 'relation.anyDistance'),
    ];
    if (isControl) {
        const [first, second] = characters.map((stem) => getTermTitle(`element.${getStemElement(stem)}`, language));
        sentences.unshift(t('relation.control', { first, second }));
    }
    if (resultElement) {
        nodes.push({ value: getTermTitle(`element.${resultElement}`, language), caption: t('relation.result') });
        sentences.push(t('relation.resultNote'));
    }
    return [
        { type: 'flow', nodes },
        { type: 'text', text: sentences.join(' ') },
    ];
}
