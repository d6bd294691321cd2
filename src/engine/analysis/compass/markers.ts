import { BRANCHES, floorMod, type Branch, type Pillar } from '../../sexagenary';
import { getStarTargets, type StarKey } from '../stars/starRules';
import { getTwelveStarRow } from '../twelveStars';
import { MOUNTAIN_DEGREES, MOUNTAINS, SECTOR_DEGREES, TRIGRAMS, type Mountain } from './mountains';

/** One direction of one star. A star with several directions has a marker for each, with the same `key`. */
export interface CompassMarker {
    /** A whole glossary key, such as `star.cheoneul` or `direction.yearLord`. */
    key: string;
    /** What the rule yields: a mountain, a trigram, the three branches of 三煞, or 戊 or 己. */
    hanja: string;
    /** The centre of the arc in degrees clockwise from north, or `null` for 戊 and 己, which belong in the hub. */
    bearing: number | null;
    /** The width of the arc: 15, 45 or 75, or 0 in the hub. */
    arcDegrees: number;
    /** The mountains under the arc, clockwise; empty in the hub. */
    mountains: Mountain[];
}

// As a direction, a branch of the 天德 table stands for the corner mountain beside it.
const HEAVENLY_VIRTUE_CORNERS: Partial<Record<string, string>> = { 巳: '巽', 申: '坤', 亥: '乾', 寅: '艮' };

/** A marker centred on the mountain named `hanja`, or in the hub when `hanja` is 戊 or 己. */
export function createMarker(key: string, hanja: string, arcDegrees = MOUNTAIN_DEGREES): CompassMarker {
    const centreIndex = MOUNTAINS.findIndex((mountain) => mountain.hanja === hanja);
    if (centreIndex === -1) {
        return { key, hanja, bearing: null, arcDegrees: 0, mountains: [] };
    }
    const mountainCount = arcDegrees / MOUNTAIN_DEGREES;
    const firstIndex = centreIndex - (mountainCount - 1) / 2;
    const mountains = Array.from(
        { length: mountainCount },
        (_, offset) => MOUNTAINS[floorMod(firstIndex + offset, MOUNTAINS.length)],
    );
    return { key, hanja, bearing: MOUNTAINS[centreIndex].bearing, arcDegrees, mountains };
}

export function createSectorMarker(key: string, trigram: string): CompassMarker {
    const centre = MOUNTAINS[(TRIGRAMS.indexOf(trigram) * SECTOR_DEGREES) / MOUNTAIN_DEGREES];
    return { ...createMarker(key, centre.hanja, SECTOR_DEGREES), hanja: trigram };
}

export function createStarMarkers(keys: readonly StarKey[], basisPillar: Pillar): CompassMarker[] {
    return keys.flatMap((key) =>
        getStarTargets(key, basisPillar).map(({ hanja }) => {
            const corner = key === 'cheondeok' ? HEAVENLY_VIRTUE_CORNERS[hanja] : undefined;
            return createMarker(`star.${key}`, corner ?? hanja);
        }),
    );
}

export function createTwelveStarMarkers(basisBranch: Branch): CompassMarker[] {
    return getTwelveStarRow(basisBranch).map((star, branch) => createMarker(`twelveStar.${star}`, BRANCHES[branch]));
}
