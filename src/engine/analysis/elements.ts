import type { Branch, Stem } from '../sexagenary';

/** The five elements in generating order: each generates the next and controls the one after that. */
export const ELEMENTS = ['wood', 'fire', 'earth', 'metal', 'water'] as const;

/** Glossary id in the `element` category. */
export type Element = (typeof ELEMENTS)[number];

/** The hanja of `ELEMENTS`, index for index. */
export const ELEMENT_HANJA = '木火土金水';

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
