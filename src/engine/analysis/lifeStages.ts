import type { Branch, Stem } from '../sexagenary';
import { getStemPolarity } from './elements';
import { parseBranches } from './symbols';

const STRENGTH_SCORES = {
    birth: 8, // 長生
    bath: 6, // 沐浴
    comingOfAge: 9, // 冠帶
    office: 10, // 建祿
    peak: 10, // 帝旺
    decline: 5, // 衰
    sickness: 4, // 病
    death: 2, // 死
    tomb: 3, // 墓
    severance: 1, // 絶
    conception: 3, // 胎
    nurture: 5, // 養
};

/** Glossary id in the `lifeStage` category. */
export type LifeStage = keyof typeof STRENGTH_SCORES;

/** The twelve life stages in cycle order, from 長生 to 養. */
export const LIFE_STAGES = Object.keys(STRENGTH_SCORES) as readonly LifeStage[];

// The 長生 branch of each stem:      甲乙丙丁戊己庚辛壬癸
const BIRTH_BRANCHES = parseBranches('亥午寅酉寅酉巳子申卯');

/** The life stage of `stem` on `branch`. Yang stems run forward through the branches and yin stems backward. */
export function getLifeStage(stem: Stem, branch: Branch): LifeStage {
    const direction = getStemPolarity(stem) === 'yang' ? 1 : -1;
    return LIFE_STAGES[(direction * (branch - BIRTH_BRANCHES[stem]) + 12) % 12];
}

/** A stem's row of the life stage table, indexed by branch. */
export function getLifeStageRow(stem: Stem): LifeStage[] {
    return Array.from({ length: 12 }, (_, branch) => getLifeStage(stem, branch));
}

/** The strength score of a life stage, from 1 (絶) to 10 (建祿 and 帝旺). */
export function getStrengthScore(lifeStage: LifeStage): number {
    return STRENGTH_SCORES[lifeStage];
}
