import { UNKNOWN_VALUE } from '@/Constants';
import { getStarRule } from '@/engine';
import type { FlowNode, WorkingBlock } from '@/types/working';
import { createSymbolGroup, formatGroups } from '../characterGroups';
import { formatPillarPart, type SubjectOf, type Wording } from './wording';

type Match = SubjectOf<'star'>['match'];

function createTargetsNode({ targets, hits }: Match, { t }: Wording): FlowNode {
    return {
        value: targets.map(createSymbolGroup),
        caption: t('star.looksFor'),
        absentIndexes: targets.flatMap((target, index) =>
            hits.some(({ symbol }) => symbol.hanja === target.hanja) ? [] : [index],
        ),
    };
}

function createHitsNode({ hits }: Match, wording: Wording): FlowNode {
    if (hits.length === 0) {
        return { value: UNKNOWN_VALUE, caption: wording.t('star.notFound') };
    }
    return {
        value: hits.map(({ symbol }) => createSymbolGroup(symbol)),
        caption: hits.map(({ label, symbol }) => formatPillarPart(label, symbol.part, wording)).join('\n'),
    };
}

export function buildStarWorking({ match }: SubjectOf<'star'>, wording: Wording): WorkingBlock[] {
    const { t, script } = wording;
    const { key, basis, targets, hits } = match;
    const nodes = [createTargetsNode(match, wording), createHitsNode(match, wording)];

    if (basis) {
        const basisGroups = [createSymbolGroup(basis.symbol)];
        const basisName = formatPillarPart(basis.label, basis.symbol.part, wording);
        const text = t('star.lookup', {
            basis: basisName.toLowerCase(),
            basisValue: formatGroups(basisGroups, script),
            targets: formatGroups(targets.map(createSymbolGroup), script),
        });
        return [
            { type: 'flow', nodes: [{ value: basisGroups, caption: basisName }, ...nodes] },
            { type: 'text', text },
        ];
    }

    const { form, minCount } = getStarRule(key);
    const setText = minCount > 1 ? t('star.count', { minCount, hitCount: hits.length }) : t('star.set');
    return [
        { type: 'flow', nodes },
        { type: 'text', text: form === 'combo' ? t('star.combo') : setText },
    ];
}
