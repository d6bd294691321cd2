import type { PillarPosition, Pillars } from '../../types';
import { getSymbolIndex, parseSymbolIndex, SYMBOLS, type ChartSymbol } from '../symbols';
import { STAR_BASES, type StarBasis, type StarRule } from './starNotation';
import { COMMON_STAR_KEYS, getStarRule, STAR_KEYS, type StarKey } from './starRules';

/** A symbol and the label of the pillar that holds it. */
export interface LabelledSymbol<Label = PillarPosition> {
    readonly label: Label;
    readonly symbol: ChartSymbol;
}

export interface IndexedRow {
    /** Display order; unique among the rows that apply to one chart. */
    readonly order: number;
    readonly key: StarKey;
    readonly isCommon: boolean;
    readonly rule: StarRule;
    readonly basis: LabelledSymbol | null;
    readonly targets: readonly ChartSymbol[];
}

/** For each index into `SYMBOLS`, the rows that look for that symbol. */
type RowsByTarget = (IndexedRow[] | undefined)[];

function indexRows(basis: StarBasis | null, basisValue: ChartSymbol | null): RowsByTarget {
    const rowsByTarget: RowsByTarget = [];
    const labelledBasis = basis && basisValue && { label: basis.position, symbol: basisValue };
    let starOrder = 0;
    for (const key of STAR_KEYS) {
        const rule = getStarRule(key);
        const rows = rule.basis === basis ? rule.rows.filter((row) => row.basisValue === basisValue) : [];
        rows.forEach(({ targets }, rowIndex) => {
            const isCommon = COMMON_STAR_KEYS.includes(key);
            const row = { order: starOrder + rowIndex, key, isCommon, rule, basis: labelledBasis, targets };
            targets.forEach((target) => (rowsByTarget[parseSymbolIndex(target.hanja)] ??= []).push(row));
        });
        // A basis selects at most one row; without a basis every row applies.
        starOrder += rule.basis ? 1 : rule.rows.length;
    }
    return rowsByTarget;
}

const basisCaches = Object.values(STAR_BASES).map((basis) => ({ basis, byValue: [] as RowsByTarget[] }));
let rowsWithoutBasis: RowsByTarget | undefined;

/** The table rows that apply to `pillars`: one index for each basis and one for the stars that have none. */
export function getRowIndexes(pillars: Pillars): RowsByTarget[] {
    const indexes = basisCaches.map(({ basis, byValue }) => {
        const valueIndex = getSymbolIndex(pillars[basis.position], basis.part);
        return (byValue[valueIndex] ??= indexRows(basis, SYMBOLS[valueIndex]));
    });
    rowsWithoutBasis ??= indexRows(null, null);
    indexes.push(rowsWithoutBasis);
    return indexes;
}
