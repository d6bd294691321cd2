import type { PillarPosition, Pillars } from '../../types';
import { listPillars, type LabelledPillar } from '../positions';
import { getSymbolIndex, SYMBOLS, type ChartSymbol } from '../symbols';
import { getRowIndexes, type IndexedRow, type LabelledSymbol } from './starIndex';
import type { StarRule } from './starNotation';
import { getStarRule, type StarKey } from './starRules';

/** A general star found in a chart, with its evidence. */
export interface StarMatch<Label = PillarPosition> {
    key: StarKey;
    /** Whether `key` is in `COMMON_STAR_KEYS`. */
    isCommon: boolean;
    /** Counted from: the natal symbol that selected the table row, or `null` for a star without a basis. */
    basis: LabelledSymbol | null;
    /** Looked for. */
    targets: readonly ChartSymbol[];
    /** Found in. A pillar appears twice when both its stem and its branch are targets. */
    hits: LabelledSymbol<Label>[];
}

const PARTS = ['stem', 'branch', 'pillar'] as const;

function satisfiesRule<Label>({ key, targets, hits }: StarMatch<Label>): boolean {
    const { form, minCount } = getStarRule(key);
    if (hits.length < minCount) {
        return false;
    }
    return form !== 'combo' || targets.every((target) => hits.some((hit) => hit.symbol === target));
}

/** One match for each table row that `candidates` satisfy, with the bases taken from `natalPillars`. */
export function matchRows<Label>(
    natalPillars: Pillars,
    candidates: readonly LabelledPillar<Label>[],
    isSearched: (rule: StarRule, label: Label) => boolean,
): StarMatch<Label>[] {
    const rowIndexes = getRowIndexes(natalPillars);
    const matchesByOrder: StarMatch<Label>[] = [];
    for (const { label, pillar } of candidates) {
        PARTS.forEach((part) => {
            const symbolIndex = getSymbolIndex(pillar, part);
            const hit = { label, symbol: SYMBOLS[symbolIndex] };
            const addHit = ({ order, key, isCommon, rule, basis, targets }: IndexedRow) => {
                if (!isSearched(rule, label)) {
                    return;
                }
                if (matchesByOrder[order]) {
                    matchesByOrder[order].hits.push(hit);
                } else {
                    matchesByOrder[order] = { key, isCommon, basis, targets, hits: [hit] };
                }
            };
            rowIndexes.forEach((rowsByTarget) => rowsByTarget[symbolIndex]?.forEach(addHit));
        });
    }
    // The array is sparse, and `filter` skips its holes.
    return matchesByOrder.filter(satisfiesRule);
}

/** Merges adjacent matches of one star, which occur when two groups of a `combo` are both complete. */
export function mergeMatches<Label>(rowMatches: StarMatch<Label>[]): StarMatch<Label>[] {
    const matches: StarMatch<Label>[] = [];
    let previous: StarMatch<Label> | undefined;
    rowMatches.forEach((match) => {
        if (previous?.key === match.key) {
            previous.targets = previous.targets.concat(match.targets);
            previous.hits = previous.hits.concat(match.hits);
        } else {
            matches.push(match);
            previous = match;
        }
    });
    return matches;
}

export function findStars(pillars: Pillars): StarMatch[] {
    return mergeMatches(
        matchRows(pillars, listPillars(pillars), (rule, position) => rule.positions.includes(position)),
    );
}

/** The matches that mark the pillar labelled `label`, for listing stars by pillar. */
export function filterStarsByPillar<Label>(matches: readonly StarMatch<Label>[], label: Label): StarMatch<Label>[] {
    return matches.filter(({ hits }) => hits.some((hit) => hit.label === label));
}
