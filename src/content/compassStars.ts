import {
    BRANCHES,
    type CompassMarker,
    getNatalMarkers,
    getPeriodMarkers,
    type PeriodSpan,
    type PillarAnalysis,
} from '@/engine';
import type { Concept } from '@/types/concept';
import type { GlossaryKey } from '@/types/glossary';
import { createTwelveStarConcept, createVoidConcept } from './concepts';

/** The twelve spirit stars fill every branch mountain, so the rose shows them apart from the other stars. */
export const STAR_SETS = ['spiritStars', 'twelveStars'] as const;

export type StarSet = (typeof STAR_SETS)[number];

// Without I, which reads as the number 1.
const PERIOD_SYMBOLS = 'ABCDEFGHJKLM';

/** A star with all of its directions. */
export interface CompassStar {
    origin: 'natal' | 'period';
    /** What its badges show: a number for a natal star, a letter for a period's. */
    symbol: string;
    concept: Concept;
    markers: CompassMarker[];
}

function groupMarkersByStar(markers: CompassMarker[], starSet: StarSet): CompassMarker[][] {
    return [...new Set(markers.map(({ key }) => key))]
        .filter((key) => key.startsWith('twelveStar.') === (starSet === 'twelveStars'))
        .map((key) => markers.filter((marker) => marker.key === key));
}

function createNatalConcept(chart: PillarAnalysis, { key, hanja }: CompassMarker, starSet: StarSet): Concept {
    if (starSet === 'twelveStars') {
        return createTwelveStarConcept(chart, BRANCHES.indexOf(hanja));
    }
    return key === 'basics.void' ? createVoidConcept(chart.pillars.day) : { key: key as GlossaryKey };
}

export function listNatalStars(chart: PillarAnalysis, starSet: StarSet): CompassStar[] {
    return groupMarkersByStar(getNatalMarkers(chart), starSet).map((markers, index) => ({
        origin: 'natal',
        symbol: String(index + 1),
        concept: createNatalConcept(chart, markers[0], starSet),
        markers,
    }));
}

export function listPeriodStars(
    { unit, pillar }: Pick<PeriodSpan, 'unit' | 'pillar'>,
    starSet: StarSet,
): CompassStar[] {
    return groupMarkersByStar(getPeriodMarkers(unit, pillar), starSet).map((markers, index) => ({
        origin: 'period',
        symbol: PERIOD_SYMBOLS[index],
        concept: { key: markers[0].key as GlossaryKey },
        markers,
    }));
}
