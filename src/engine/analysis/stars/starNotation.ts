import { PILLAR_POSITIONS, type PillarPosition } from '../../types';
import { parseSymbolIndex, SYMBOLS, type ChartSymbol } from '../symbols';

/** The part of a natal pillar from which a `lookup` star is counted. */
export interface StarBasis {
    readonly position: Exclude<PillarPosition, 'hour'>;
    readonly part: ChartSymbol['part'];
}

export const STAR_BASES = {
    dayStem: { position: 'day', part: 'stem' },
    dayBranch: { position: 'day', part: 'branch' },
    dayPillar: { position: 'day', part: 'pillar' },
    monthBranch: { position: 'month', part: 'branch' },
    yearBranch: { position: 'year', part: 'branch' },
} satisfies Record<string, StarBasis>;

/** One row of a star's table: the symbols to look for when the basis is `basisValue` (`null`: in every chart). */
export interface StarRow {
    readonly basisValue: ChartSymbol | null;
    readonly targets: readonly ChartSymbol[];
}

/** A star's whole table. */
export interface StarRule {
    /** `lookup` needs any target of the basis value's row, `set` `minCount` targets, `combo` all targets of a row. */
    readonly form: 'lookup' | 'set' | 'combo';
    /** `null` unless `form` is `lookup`. */
    readonly basis: StarBasis | null;
    /** The natal pillars searched. */
    readonly positions: readonly PillarPosition[];
    /** The number of hits needed; a repeated character counts each time. */
    readonly minCount: number;
    readonly rows: readonly StarRow[];
}

/** Parses a table when called, which keeps the parsing of all tables out of app start-up. */
type StarRuleParser = () => StarRule;

function parseSymbol(hanja: string): ChartSymbol {
    return SYMBOLS[parseSymbolIndex(hanja)];
}

function parseAlternatives(alternatives: string): ChartSymbol[] {
    return alternatives.split('·').map(parseSymbol);
}

function parsePositions(hanja: string): PillarPosition[] {
    return [...hanja].map((character) => PILLAR_POSITIONS['年月日時'.indexOf(character)]);
}

function parseLookupRows(table: string): StarRow[] {
    return table
        .split(' ')
        .flatMap((row) => {
            const [basisValues, targets] = row.split('→').map(parseAlternatives);
            return basisValues.map((basisValue) => ({ basisValue, targets }));
        })
        .sort((first, second) => parseSymbolIndex(first.basisValue.hanja) - parseSymbolIndex(second.basisValue.hanja));
}

export function defineLookup(basis: keyof typeof STAR_BASES, positions: string, table: string): StarRuleParser {
    return () => ({
        form: 'lookup',
        basis: STAR_BASES[basis],
        positions: parsePositions(positions),
        minCount: 1,
        rows: parseLookupRows(table),
    });
}

export function defineSet(positions: string, targets: string, { minCount } = { minCount: 1 }): StarRuleParser {
    return () => ({
        form: 'set',
        basis: null,
        positions: parsePositions(positions),
        minCount,
        rows: [{ basisValue: null, targets: parseAlternatives(targets) }],
    });
}

export function defineCombo(positions: string, groups: string): StarRuleParser {
    return () => {
        const rows = groups.split(' ').map((group) => ({ basisValue: null, targets: [...group].map(parseSymbol) }));
        const minCount = rows[0].targets.length;
        return { form: 'combo', basis: null, positions: parsePositions(positions), minCount, rows };
    };
}
