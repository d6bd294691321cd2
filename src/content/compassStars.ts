import {
    BRANCHES,
    type CompassMarker,
    getNatalMarkers,
    getPeriodMarkers,
    type PeriodSpan,
    type PillarAnalysis,
    TWELVE_STARS,
} from '@/engine';
import type { Concept } from '@/types/concept';
import type { GlossaryKey } from '@/types/glossary';
import { createStarConcept, createTwelveStarConcept, createVoidConcept } from './concepts';

/** The twelve spirit stars fill every branch mountain, so the rose shows them apart from the other stars. */
export const STAR_SETS = ['spiritStars', 'twelveStars'] as const;

export type StarSet = (typeof STAR_SETS)[number];

const TWELVE_STAR_KEYS = TWELVE_STARS.map((star) => `twelveStar.${star}`);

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
    const keys =
        starSet === 'twelveStars'
            ? TWELVE_STAR_KEYS
            : [...new Set(markers.map(({ key }) => key))].filter((key) => !TWELVE_STAR_KEYS.includes(key));
    return keys.map((key) => markers.filter((marker) => marker.key === key));
}

function createNatalConcept(chart: PillarAnalysis, { key, hanja }: CompassMarker, starSet: StarSet): Concept {
    if (starSet === 'twelveStars') {
        return createTwelveStarConcept(chart, BRANCHES.indexOf(hanja));
    }
    if (key === 'basics.void') {
        return createVoidConcept(chart.pillars.day, chart.voidPositions);
    }
    const match = chart.starMatches.find((candidate) => `star.${candidate.key}` === key);
    return match ? createStarConcept(match) : { key: key as GlossaryKey };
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
