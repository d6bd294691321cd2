import type { PillarPosition, Pillars } from '../types';
import { listPillars, type LabelledPillar } from './positions';
import { findRelationsBetween, type Relation } from './relations/findRelations';
import { getTenGod, type TenGod } from './tenGods';

/** A pillar of one of two compared charts. */
export interface ComparedPosition {
    chart: 'first' | 'second';
    position: PillarPosition;
}

/** How two charts stand to each other. */
export interface ChartComparison {
    /** Only the relations that have members in both charts. */
    relations: Relation<ComparedPosition>[];
    /** The ten god of the second chart's day stem, seen from the first chart's. */
    tenGodFromFirst: TenGod;
    /** The ten god of the first chart's day stem, seen from the second chart's. */
    tenGodFromSecond: TenGod;
}

function labelPillars(pillars: Pillars, chart: ComparedPosition['chart']): LabelledPillar<ComparedPosition>[] {
    return listPillars(pillars).map(({ label: position, pillar }) => ({ label: { chart, position }, pillar }));
}

/** The relations between two charts, and each day stem's ten god as seen from the other. */
export function compareCharts(first: Pillars, second: Pillars): ChartComparison {
    return {
        relations: findRelationsBetween(labelPillars(first, 'first'), labelPillars(second, 'second')),
        tenGodFromFirst: getTenGod(first.day.stem, second.day.stem),
        tenGodFromSecond: getTenGod(second.day.stem, first.day.stem),
    };
}
