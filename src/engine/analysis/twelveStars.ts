import type { Branch } from '../sexagenary';
import { parseBranches } from './symbols';

/** The twelve spirit stars in cycle order, from 劫殺 to 華蓋殺. */
export const TWELVE_STARS = [
    'robbery', // 劫殺
    'calamity', // 災殺
    'heaven', // 天殺
    'earth', // 地殺
    'year', // 年殺
    'month', // 月殺
    'exposure', // 亡身殺
    'general', // 將星殺
    'saddle', // 攀鞍殺
    'postHorse', // 驛馬殺
    'sixHarms', // 六害殺
    'canopy', // 華蓋殺
] as const;

/** Glossary id in the `twelveStar` category. */
export type TwelveStar = (typeof TWELVE_STARS)[number];

// The 劫殺 branch of each basis:       子丑寅卯辰巳午未申酉戌亥
const ROBBERY_BRANCHES = parseBranches('巳寅亥申巳寅亥申巳寅亥申');

/** The twelve spirit star on `branch`, counted from `basisBranch` (the natal year or day branch). */
export function getTwelveStar(basisBranch: Branch, branch: Branch): TwelveStar {
    return TWELVE_STARS[(branch - ROBBERY_BRANCHES[basisBranch] + 12) % 12];
}

/** A basis branch's row of the twelve spirit star table, indexed by branch. */
export function getTwelveStarRow(basisBranch: Branch): TwelveStar[] {
    return Array.from({ length: 12 }, (_, branch) => getTwelveStar(basisBranch, branch));
}
