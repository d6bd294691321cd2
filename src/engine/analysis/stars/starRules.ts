import type { Pillar } from '../../sexagenary';
import { getSymbolIndex, SYMBOLS, type ChartSymbol } from '../symbols';
import type { StarRule } from './starNotation';
import { STAR_TABLES } from './starTables';

/** Glossary id in the `star` category. */
export type StarKey = keyof typeof STAR_TABLES;

/** The stars in everyday Korean use, best known first. The selection is this app's convention. */
export const COMMON_STAR_KEYS: readonly StarKey[] = [
    'cheoneul',
    'cheondeok',
    'woldeok',
    'taegeuk',
    'munchang',
    'hakdang',
    'geollok',
    'amnok',
    'geumyeo',
    'cheonui',
    'yangin',
    'goegang',
    'baekho',
    'hongyeom',
    'wonjin',
    'gwimun',
    'hyeonchim',
    'gosin',
    'gwasuk',
    'cheolla',
    'jimang',
];

/** Every general star: those of `COMMON_STAR_KEYS`, then the rest in table order. */
export const STAR_KEYS: readonly StarKey[] = [
    ...new Set([...COMMON_STAR_KEYS, ...(Object.keys(STAR_TABLES) as StarKey[])]),
];

const ruleCache: Partial<Record<StarKey, StarRule>> = {};

/** A star's whole table, which is the one that the matcher reads. */
export function getStarRule(key: StarKey): StarRule {
    return (ruleCache[key] ??= STAR_TABLES[key]());
}

/** The targets of a `lookup` star counted from `basisPillar`; empty when the table has no row for it. */
export function getStarTargets(key: StarKey, basisPillar: Pillar): readonly ChartSymbol[] {
    const { basis, rows } = getStarRule(key);
    const basisValue = basis && SYMBOLS[getSymbolIndex(basisPillar, basis.part)];
    return rows.find((row) => row.basisValue === basisValue)?.targets ?? [];
}
