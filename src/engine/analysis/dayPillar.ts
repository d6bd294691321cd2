import { BRANCHES, STEMS, type Branch, type Pillar } from '../sexagenary';
import { getCharacterShapes, type CharacterShape } from './characterShapes';
import { getHiddenStems, type HiddenStem } from './hiddenStems';
import { getLifeStage, type LifeStage } from './lifeStages';
import { getNapeum, type Napeum } from './napeum';
import { findNobles, type Noble } from './nobles';
import { getBranchTenGod, getTenGod, type TenGod } from './tenGods';
import { getTwelveStar, type TwelveStar } from './twelveStars';
import { getVoidBranches } from './void';

/** A hidden stem of the day branch, with its ten god and its own life stage on that branch (坐法). */
export interface HiddenStemReading extends HiddenStem {
    tenGod: TenGod;
    lifeStage: LifeStage;
}

/** What follows from a day pillar alone. */
export interface DayPillarAnalysis {
    branchTenGod: TenGod;
    /** The day stem on the day branch. */
    lifeStage: LifeStage;
    hiddenStems: HiddenStemReading[];
    napeum: Napeum;
    /** Counted from the day branch itself. With a chart, show `PillarAnalysis.twelveStars.day` instead. */
    dayBasisTwelveStar: TwelveStar;
    shapes: { stem: CharacterShape[]; branch: CharacterShape[] };
    /** `positions` is `['day']` when the pillar holds its own noble. With a chart, call `findNobles` instead. */
    nobles: Noble[];
    voidBranches: [Branch, Branch];
}

/** Reads one of the sixty pillars as a day pillar; needs no chart. */
export function analyseDayPillar(pillar: Pillar): DayPillarAnalysis {
    const { stem, branch } = pillar;
    return {
        branchTenGod: getBranchTenGod(stem, branch),
        lifeStage: getLifeStage(stem, branch),
        hiddenStems: getHiddenStems(branch).map((hiddenStem) => ({
            ...hiddenStem,
            tenGod: getTenGod(stem, hiddenStem.stem),
            lifeStage: getLifeStage(hiddenStem.stem, branch),
        })),
        napeum: getNapeum(pillar),
        dayBasisTwelveStar: getTwelveStar(branch, branch),
        shapes: { stem: getCharacterShapes(STEMS[stem]), branch: getCharacterShapes(BRANCHES[branch]) },
        nobles: findNobles({ day: pillar }),
        voidBranches: getVoidBranches(pillar),
    };
}
