import type { Branch } from '../sexagenary';
import { DEFAULT_CONVENTIONS } from '../types';
import type { Conventions, Gender, PillarPosition, Pillars, TwelveStarBasis } from '../types';
import { getHiddenStems, type HiddenStem } from './hiddenStems';
import { getLifeStage, type LifeStage } from './lifeStages';
import { getNapeum, type Napeum } from './napeum';
import { listPillars, mapPillars, type ByPosition } from './positions';
import { findRelations, type Relation } from './relations/findRelations';
import { findStars, type StarMatch } from './stars/findStars';
import type { StarKey } from './stars/starRules';
import { getBranchTenGod, getTenGod, type TenGod } from './tenGods';
import { getTwelveStar, type TwelveStar } from './twelveStars';
import { findVoidPositions, getVoidBranches } from './void';

/** Everything about a chart that needs no date. Plain data, so it survives JSON. */
export interface PillarAnalysis {
    pillars: Pillars;
    gender: Gender;
    hiddenStems: ByPosition<readonly HiddenStem[]>;
    /** `stem` is `null` for the day stem, which is the self (日干). */
    tenGods: ByPosition<{ stem: TenGod | null; branch: TenGod }>;
    /** The day stem on each pillar's branch (逢法). */
    lifeStages: ByPosition<LifeStage>;
    twelveStarBasis: TwelveStarBasis;
    twelveStars: ByPosition<TwelveStar>;
    /** In the order year, month, day, hour; three items when the hour is unknown. */
    napeum: Napeum[];
    /** Counted from the day pillar. */
    voidBranches: [Branch, Branch];
    /** The pillars whose branch is void. */
    voidPositions: PillarPosition[];
    relations: Relation[];
    /** One match for each general star found, in the order of `STAR_KEYS`. */
    starMatches: StarMatch[];
    /** The keys of `starMatches`. */
    spiritStars: StarKey[];
}

/** Reads four pillars, or three when `pillars.hour` is `null`. */
export function analysePillars(
    pillars: Pillars,
    gender: Gender,
    conventions: Conventions = DEFAULT_CONVENTIONS,
): PillarAnalysis {
    const { twelveStarBasis } = conventions;
    const dayStem = pillars.day.stem;
    const basisBranch = pillars[twelveStarBasis].branch;
    const labelledPillars = listPillars(pillars);
    const starMatches = findStars(pillars);
    return {
        pillars,
        gender,
        hiddenStems: mapPillars(pillars, ({ branch }) => getHiddenStems(branch)),
        tenGods: mapPillars(pillars, ({ stem, branch }, position) => ({
            stem: position === 'day' ? null : getTenGod(dayStem, stem),
            branch: getBranchTenGod(dayStem, branch),
        })),
        lifeStages: mapPillars(pillars, ({ branch }) => getLifeStage(dayStem, branch)),
        twelveStarBasis,
        twelveStars: mapPillars(pillars, ({ branch }) => getTwelveStar(basisBranch, branch)),
        napeum: labelledPillars.map(({ pillar }) => getNapeum(pillar)),
        voidBranches: getVoidBranches(pillars.day),
        voidPositions: findVoidPositions(pillars),
        relations: findRelations(labelledPillars),
        starMatches,
        spiritStars: starMatches.map(({ key }) => key),
    };
}
