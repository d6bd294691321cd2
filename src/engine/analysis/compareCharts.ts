import type { PillarPosition, Pillars } from '../types';
import { listPillars, type LabelledPillar } from './positions';
import { findRelationsBetween, type Relation } from './relations/findRelations';

/** A pillar of one of two compared charts. */
export interface ComparedPosition {
    chart: 'first' | 'second';
    position: PillarPosition;
}

function labelPillars(pillars: Pillars, chart: ComparedPosition['chart']): LabelledPillar<ComparedPosition>[] {
    return listPillars(pillars).map(({ label: position, pillar }) => ({ label: { chart, position }, pillar }));
}

/** The relations that have members in both charts. */
export function compareCharts(first: Pillars, second: Pillars): Relation<ComparedPosition>[] {
    return findRelationsBetween(labelPillars(first, 'first'), labelPillars(second, 'second'));
}
