import type { Pillar, Stem } from '../sexagenary';
import type { PillarPosition, Pillars } from '../types';
import { getLifeStage, getStrengthScore, type LifeStage } from './lifeStages';
import { listPillars } from './positions';

/** A natal stem's life stage and strength score (1–10) on the branch of `pillar`. */
export interface StrengthPoint {
    pillar: Pillar;
    lifeStage: LifeStage;
    score: number;
}

/** One line of a strength graph. */
export interface StrengthSeries {
    position: PillarPosition;
    stem: Stem;
    points: StrengthPoint[];
}

/** One series for each known natal stem, from year to hour, with one point for each of `luckPillars`. */
export function computeStrengthSeries(pillars: Pillars, luckPillars: readonly Pillar[]): StrengthSeries[] {
    return listPillars(pillars).map(({ label: position, pillar: { stem } }) => ({
        position,
        stem,
        points: luckPillars.map((pillar) => {
            const lifeStage = getLifeStage(stem, pillar.branch);
            return { pillar, lifeStage, score: getStrengthScore(lifeStage) };
        }),
    }));
}
