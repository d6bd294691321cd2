import type { Branch, Stem } from '../sexagenary';
import { getElementRelation, getStemElement, getStemPolarity } from './elements';
import type { Element, ElementRelation, Polarity } from './elements';
import { getMainQi } from './hiddenStems';

const TEN_GOD_TABLE = {
    same: { samePolarity: 'peer', oppositePolarity: 'robWealth' }, // 比肩 劫財
    generates: { samePolarity: 'eatingGod', oppositePolarity: 'hurtingOfficer' }, // 食神 傷官
    controls: { samePolarity: 'indirectWealth', oppositePolarity: 'directWealth' }, // 偏財 正財
    controlledBy: { samePolarity: 'indirectOfficer', oppositePolarity: 'directOfficer' }, // 偏官 正官
    generatedBy: { samePolarity: 'indirectSeal', oppositePolarity: 'directSeal' }, // 偏印 正印
} as const;

/** Glossary id in the `tenGod` category. */
export type TenGod = (typeof TEN_GOD_TABLE)[ElementRelation]['samePolarity' | 'oppositePolarity'];

/** The ten gods in their customary order, from 比肩 to 正印. */
export const TEN_GODS: readonly TenGod[] = Object.values(TEN_GOD_TABLE).flatMap((pair) => Object.values(pair));

/** A stem with the two properties that decide a ten god. */
export interface StemNature {
    readonly stem: Stem;
    readonly element: Element;
    readonly polarity: Polarity;
}

/** The derivation of a ten god; `relation` reads "`day` <relation> `other`". */
export interface TenGodEvidence {
    readonly tenGod: TenGod;
    readonly day: StemNature;
    readonly other: StemNature;
    readonly relation: ElementRelation;
    readonly isSamePolarity: boolean;
}

function getStemNature(stem: Stem): StemNature {
    return { stem, element: getStemElement(stem), polarity: getStemPolarity(stem) };
}

/** Derives the ten god of `otherStem` with its working. For a branch, pass `getMainQi(branch)`. */
export function explainTenGod(dayStem: Stem, otherStem: Stem): TenGodEvidence {
    const day = getStemNature(dayStem);
    const other = getStemNature(otherStem);
    const relation = getElementRelation(day.element, other.element);
    const isSamePolarity = day.polarity === other.polarity;
    const tenGod = TEN_GOD_TABLE[relation][isSamePolarity ? 'samePolarity' : 'oppositePolarity'];
    return { tenGod, day, other, relation, isSamePolarity };
}

const TEN_GODS_BY_DAY_STEM = Array.from({ length: 10 }, (_, dayStem) =>
    Array.from({ length: 10 }, (_, otherStem) => explainTenGod(dayStem, otherStem).tenGod),
);

/** The ten god of `otherStem` as seen from `dayStem`. */
export function getTenGod(dayStem: Stem, otherStem: Stem): TenGod {
    return TEN_GODS_BY_DAY_STEM[dayStem][otherStem];
}

/** The ten god of a branch's main qi as seen from `dayStem`. */
export function getBranchTenGod(dayStem: Stem, branch: Branch): TenGod {
    return getTenGod(dayStem, getMainQi(branch));
}
