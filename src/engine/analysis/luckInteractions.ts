import type { PillarPosition, Pillars } from '../types';
import { listPillars, type LabelledPillar } from './positions';
import { findRelationsBetween, type Relation } from './relations/findRelations';
import { findLuckStars } from './stars/findLuckStars';
import type { StarMatch } from './stars/findStars';

/** What luck pillars add to a chart. Every item involves at least one luck pillar. */
export interface LuckInteractions<Label> {
    relations: Relation<PillarPosition | Label>[];
    starMatches: StarMatch<PillarPosition | Label>[];
}

/** The relations and stars that `luckPillars` form with a chart. Their labels must not be natal positions. */
export function findLuckInteractions<Label>(
    pillars: Pillars,
    luckPillars: readonly LabelledPillar<Label>[],
): LuckInteractions<Label> {
    return {
        relations: findRelationsBetween(listPillars(pillars), luckPillars),
        starMatches: findLuckStars(pillars, luckPillars),
    };
}
