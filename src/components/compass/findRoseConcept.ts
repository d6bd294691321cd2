import { getPolarPoint, ORIGIN, type Point, rotatePoint } from '@/components/drawing/geometry';
import { getDirectionCharacter } from '@/content/mountains';
import { MOUNTAINS } from '@/engine';
import type { Concept } from '@/types/concept';
import { ROSE_RADII, type RoseLayout } from './roseLayout';

/** In rose units. A badge is smaller than a fingertip, so the nearest target within this distance takes the tap. */
const MAX_TAP_DISTANCE = 22;

const MOUNTAIN_TARGETS = MOUNTAINS.map(({ hanja, bearing }) => ({
    centre: getPolarPoint(ORIGIN, ROSE_RADII.mountains, bearing),
    concept: { key: getDirectionCharacter(hanja).key },
}));

/** The star or mountain at `tapPoint`, in rose units from the centre, with the rose turned clockwise by `rotation` degrees. */
export function findRoseConcept(layout: RoseLayout, tapPoint: Point, rotation: number): Concept | undefined {
    const { x, y } = rotatePoint(tapPoint, -rotation);
    const targets = [
        ...layout.badges.map(({ centre, star }) => ({ centre, concept: star.concept })),
        ...layout.hubStars.map(({ concept }) => ({ centre: ORIGIN, concept })),
        ...MOUNTAIN_TARGETS,
    ];
    const [nearest] = targets
        .map(({ centre, concept }) => ({ concept, distance: Math.hypot(centre.x - x, centre.y - y) }))
        .sort((first, second) => first.distance - second.distance);
    return nearest.distance <= MAX_TAP_DISTANCE ? nearest.concept : undefined;
}
