import type { Branch, Stem } from '../sexagenary';

/** The five elements in generating order: each generates the next and controls the one after that. */
export const ELEMENTS = ['wood', 'fire', 'earth', 'metal', 'water'] as const;

/** Glossary id in the `element` category. */
export type Element = (typeof ELEMENTS)[number];

/** The hanja of `ELEMENTS`, index for index. */
const ELEMENT_HANJA = '木火土金水';

export function parseElement(hanja: string): Element {
    return ELEMENTS[ELEMENT_HANJA.indexOf(hanja)];
}

// Indexed by branch:       子丑寅卯辰巳午未申酉戌亥
const BRANCH_ELEMENTS = [...'水土木木土火火土金金土水'].map(parseElement);

/** The element of a stem: 甲乙 wood, 丙丁 fire, and so on. */
export function getStemElement(stem: Stem): Element {
    return ELEMENTS[Math.floor(stem / 2)];
}

/** The element of a branch, which is also that of its main qi. */
export function getBranchElement(branch: Branch): Element {
    return BRANCH_ELEMENTS[branch];
}

/** Yang or yin. */
export type Polarity = 'yang' | 'yin';

/** 甲丙戊庚壬 are yang and the other stems yin. */
export function getStemPolarity(stem: Stem): Polarity {
    return stem % 2 === 0 ? 'yang' : 'yin';
}

// Indexed by the number of steps from subject to object in the generating order.
const ELEMENT_RELATIONS = ['same', 'generates', 'controls', 'controlledBy', 'generatedBy'] as const;

/** Read as "subject <relation> object": wood `generates` fire and is `controlledBy` metal. */
export type ElementRelation = (typeof ELEMENT_RELATIONS)[number];

export function getElementRelation(subject: Element, object: Element): ElementRelation {
    return ELEMENT_RELATIONS[(ELEMENTS.indexOf(object) - ELEMENTS.indexOf(subject) + 5) % 5];
}
