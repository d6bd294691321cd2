/** Index into `STEMS`, 0–9. Even indexes are yang. */
export type Stem = number;

/** Index into `BRANCHES`, 0–11. */
export type Branch = number;

export interface Pillar {
    readonly stem: Stem;
    readonly branch: Branch;
}

export const STEMS = '甲乙丙丁戊己庚辛壬癸';
export const BRANCHES = '子丑寅卯辰巳午未申酉戌亥';

/** The sixty pillars in cycle order; index 0 is 甲子. */
export const SEXAGENARY_CYCLE: readonly Pillar[] = Array.from({ length: 60 }, (_, index) =>
    Object.freeze({ stem: index % 10, branch: index % 12 }),
);

/** Modulo whose result is never negative, unlike `%`. */
export function floorMod(dividend: number, divisor: number): number {
    return ((dividend % divisor) + divisor) % divisor;
}

/** Accepts any integer `index` and wraps it into the cycle. */
export function getPillarByIndex(index: number): Pillar {
    return SEXAGENARY_CYCLE[floorMod(index, 60)];
}

/** Solves index ≡ stem (mod 10) and index ≡ branch (mod 12). */
export function getSexagenaryIndex(pillar: Pillar): number {
    return (6 * pillar.stem - 5 * pillar.branch + 60) % 60;
}

export function formatPillarHanja(pillar: Pillar): string {
    return STEMS[pillar.stem] + BRANCHES[pillar.branch];
}

/** Returns `undefined` when `hanja` names none of the sixty pillars. */
export function parsePillarHanja(hanja: string): Pillar | undefined {
    return SEXAGENARY_CYCLE.find((pillar) => formatPillarHanja(pillar) === hanja);
}
