import { getPolarPoint, getShortestTurn, ORIGIN, type Point } from '@/components/drawing/geometry';
import type { CompassStar } from '@/content/compassStars';
import { MOUNTAIN_DEGREES } from '@/engine';

// Lengths are in rose units, measured from the centre. One unit is about one point on the narrowest phone.
export const ROSE_SIZE = 300;
export const BADGE_SIZE = 16;
export const PERIOD_BADGE_CORNER_RADIUS = 4;

/** From the centre outwards. Natal badges lie inside the ring of mountains, and a period's outside it. */
export const ROSE_RADII = {
    hub: 21,
    natalBadges: 79,
    ringInner: 88,
    mountains: 99,
    ringOuter: 110,
    arcs: [112.5, 116],
    periodBadges: 128,
    rim: 138,
    cardinalPoints: 144,
};

const NATAL_BADGE_PITCH = 16.5;
/** Upright square badges this far apart stay clear of each other at every rotation of the rose. */
const PERIOD_BADGE_PITCH_DEGREES = 9;
const ARC_BADGE_OFFSETS_DEGREES = [0, 5, -5, 10, -10, 15, -15, 20, -20];

interface Direction {
    star: CompassStar;
    bearing: number;
    arcDegrees: number;
}

interface RoseBadge {
    star: CompassStar;
    /** The point on a mountain or an arc to which a period badge is joined. */
    target?: Point;
    centre: Point;
}

export interface RoseArc extends Direction {
    radius: number;
}

export interface RoseLayout {
    badges: RoseBadge[];
    arcs: RoseArc[];
    /** The stars at 戊 or 己, which have no bearing. */
    hubStars: CompassStar[];
}

function listDirections(stars: CompassStar[]): Direction[] {
    return stars.flatMap((star) =>
        star.markers.flatMap(({ bearing, arcDegrees }) => (bearing === null ? [] : [{ star, bearing, arcDegrees }])),
    );
}

function listOnSameMountain(directions: Direction[], { bearing }: Direction): Direction[] {
    return directions.filter((direction) => direction.bearing === bearing);
}

/** Badges on one mountain queue along its spoke towards the hub. */
function layOutNatalBadges(directions: Direction[]): RoseBadge[] {
    return directions.map((direction) => {
        const depth = listOnSameMountain(directions, direction).indexOf(direction);
        const radius = ROSE_RADII.natalBadges - depth * NATAL_BADGE_PITCH;
        return { star: direction.star, centre: getPolarPoint(ORIGIN, radius, direction.bearing) };
    });
}

/** Badges on one mountain stand side by side, centred on it. */
function spreadBearings(directions: Direction[]): number[] {
    return directions.map((direction) => {
        const group = listOnSameMountain(directions, direction);
        return direction.bearing + (group.indexOf(direction) - (group.length - 1) / 2) * PERIOD_BADGE_PITCH_DEGREES;
    });
}

function findFreeBearing(preferredBearing: number, takenBearings: number[]): number {
    const isFree = (bearing: number) =>
        takenBearings.every((taken) => Math.abs(getShortestTurn(taken, bearing)) >= PERIOD_BADGE_PITCH_DEGREES);
    return ARC_BADGE_OFFSETS_DEGREES.map((offset) => preferredBearing + offset).filter(isFree)[0];
}

function layOutPeriod(directions: Direction[]): Pick<RoseLayout, 'badges' | 'arcs'> {
    const mountainDirections = directions.filter(({ arcDegrees }) => arcDegrees === MOUNTAIN_DEGREES);
    const takenBearings = spreadBearings(mountainDirections);
    const badges = mountainDirections.map(({ star, bearing }, index) => ({
        star,
        target: getPolarPoint(ORIGIN, ROSE_RADII.ringOuter, bearing),
        centre: getPolarPoint(ORIGIN, ROSE_RADII.periodBadges, takenBearings[index]),
    }));

    const arcs = directions
        .filter(({ arcDegrees }) => arcDegrees > MOUNTAIN_DEGREES)
        .map((direction, index) => ({ ...direction, radius: ROSE_RADII.arcs[index] }));
    const preferredBearings = spreadBearings(arcs);
    for (const [index, { star, radius }] of arcs.entries()) {
        const badgeBearing = findFreeBearing(preferredBearings[index], takenBearings);
        takenBearings.push(badgeBearing);
        badges.push({
            star,
            target: getPolarPoint(ORIGIN, radius, badgeBearing),
            centre: getPolarPoint(ORIGIN, ROSE_RADII.periodBadges, badgeBearing),
        });
    }
    return { badges, arcs };
}

export function layOutRose(natalStars: CompassStar[], periodStars: CompassStar[]): RoseLayout {
    const period = layOutPeriod(listDirections(periodStars));
    return {
        badges: [...layOutNatalBadges(listDirections(natalStars)), ...period.badges],
        arcs: period.arcs,
        hubStars: [...natalStars, ...periodStars].filter(({ markers }) =>
            markers.some(({ bearing }) => bearing === null),
        ),
    };
}
