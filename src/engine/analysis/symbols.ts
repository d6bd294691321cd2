import { BRANCHES, formatPillarHanja, getSexagenaryIndex, SEXAGENARY_CYCLE, STEMS } from '../sexagenary';
import type { Branch, Pillar, Stem } from '../sexagenary';

/** A stem, a branch or a whole pillar, as a rule table names it. There is one instance of each, so `===` works. */
export type ChartSymbol =
    | { readonly part: 'stem'; readonly hanja: string; readonly stem: Stem }
    | { readonly part: 'branch'; readonly hanja: string; readonly branch: Branch }
    | { readonly part: 'pillar'; readonly hanja: string; readonly stem: Stem; readonly branch: Branch };

export const SYMBOLS: readonly ChartSymbol[] = [
    ...[...STEMS].map((hanja, stem): ChartSymbol => ({ part: 'stem', hanja, stem })),
    ...[...BRANCHES].map((hanja, branch): ChartSymbol => ({ part: 'branch', hanja, branch })),
    ...SEXAGENARY_CYCLE.map((pillar): ChartSymbol => ({ part: 'pillar', hanja: formatPillarHanja(pillar), ...pillar })),
];

const SYMBOL_INDEXES = new Map(SYMBOLS.map((symbol, index) => [symbol.hanja, index]));

/** Index into `SYMBOLS` of one part of `pillar`. */
export function getSymbolIndex(pillar: Pillar, part: ChartSymbol['part']): number {
    switch (part) {
        case 'stem':
            return pillar.stem;
        case 'branch':
            return STEMS.length + pillar.branch;
        case 'pillar':
            return STEMS.length + BRANCHES.length + getSexagenaryIndex(pillar);
    }
}

export function parseSymbolIndex(hanja: string): number {
    const index = SYMBOL_INDEXES.get(hanja);
    if (index === undefined) {
        throw new RangeError(`hanja must name a stem, a branch or a pillar, received "${hanja}"`);
    }
    return index;
}

export function parseStems(hanja: string): Stem[] {
    return [...hanja].map((character) => STEMS.indexOf(character));
}

export function parseBranches(hanja: string): Branch[] {
    return [...hanja].map((character) => BRANCHES.indexOf(character));
}
