import type { Pillar } from '../sexagenary';
import type { PillarAnalysis } from './analysePillars';
import { getHiddenStems, type HiddenStem } from './hiddenStems';
import { getLifeStage, type LifeStage } from './lifeStages';
import { getNapeum, type Napeum } from './napeum';
import { getBranchTenGod, getTenGod, type TenGod } from './tenGods';
import { getTwelveStar, type TwelveStar } from './twelveStars';
import { getVoidBranches } from './void';

/** One pillar as seen from a chart. */
export interface PillarReading {
    pillar: Pillar;
    hiddenStems: readonly HiddenStem[];
    tenGods: { stem: TenGod; branch: TenGod };
    /** The chart's day stem on this pillar's branch. */
    lifeStage: LifeStage;
    twelveStar: TwelveStar;
    napeum: Napeum;
    isVoid: boolean;
}

/** Reads a luck pillar, or any other pillar, against `chart`. */
export function readPillar(chart: Pick<PillarAnalysis, 'pillars' | 'twelveStarBasis'>, pillar: Pillar): PillarReading {
    const { day } = chart.pillars;
    return {
        pillar,
        hiddenStems: getHiddenStems(pillar.branch),
        tenGods: { stem: getTenGod(day.stem, pillar.stem), branch: getBranchTenGod(day.stem, pillar.branch) },
        lifeStage: getLifeStage(day.stem, pillar.branch),
        twelveStar: getTwelveStar(chart.pillars[chart.twelveStarBasis].branch, pillar.branch),
        napeum: getNapeum(pillar),
        isVoid: getVoidBranches(day).includes(pillar.branch),
    };
}
