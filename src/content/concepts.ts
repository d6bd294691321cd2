import {
    type Birth,
    type Branch,
    type Gender,
    getBranchTenGod,
    getLifeStage,
    getNapeum,
    getTenGod,
    getTwelveStar,
    type Pillar,
    type PillarAnalysis,
    type PillarPosition,
    type Relation,
    type StarMatch,
    type Stem,
} from '@/engine';
import type { Concept, PillarLabel } from '@/types/concept';
import type { CharacterKind } from './characters';

export function createTenGodConcept(dayStem: Stem, part: CharacterKind, index: number, gender?: Gender): Concept {
    const tenGod = part === 'stem' ? getTenGod(dayStem, index) : getBranchTenGod(dayStem, index);
    return { key: `tenGod.${tenGod}`, subject: { type: 'tenGod', dayStem, part, index, gender } };
}

export function createHiddenStemsConcept(dayStem: Stem, branch: Branch, gender?: Gender): Concept {
    return { key: 'basics.hiddenStems', subject: { type: 'hiddenStems', dayStem, branch, gender } };
}

export function createLifeStageConcept(stem: Stem, branch: Branch): Concept {
    return { key: `lifeStage.${getLifeStage(stem, branch)}`, subject: { type: 'lifeStage', stem, branch } };
}

export function createTwelveStarConcept(chart: PillarAnalysis, branch: Branch): Concept {
    const basis = chart.twelveStarBasis;
    const basisBranch = chart.pillars[basis].branch;
    return {
        key: `twelveStar.${getTwelveStar(basisBranch, branch)}`,
        subject: { type: 'twelveStar', basis, basisBranch, branch },
    };
}

export function createNapeumConcept(pillar: Pillar): Concept {
    return { key: `napeum.${getNapeum(pillar)}`, subject: { type: 'napeum', pillar } };
}

export function createVoidConcept(dayPillar: Pillar, positions?: PillarPosition[]): Concept {
    return { key: 'basics.void', subject: { type: 'void', dayPillar, positions } };
}

export function createRelationConcept(relation: Relation<PillarLabel>): Concept {
    return { key: `relation.${relation.term}`, subject: { type: 'relation', relation } };
}

export function createStarConcept(match: StarMatch<PillarLabel>): Concept {
    return { key: `star.${match.key}`, subject: { type: 'star', match } };
}

/** A chart without a `birth` (a snapshot, or eight chosen characters) has no working for its pillars. */
export function createPillarConcept(position: PillarPosition, birth?: Birth): Concept {
    return { key: `pillar.${position}`, subject: birth && { type: 'pillar', birth, position } };
}
