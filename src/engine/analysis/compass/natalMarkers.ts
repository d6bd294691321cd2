import { BRANCHES } from '../../sexagenary';
import type { PillarAnalysis } from '../analysePillars';
import { getVoidBranches } from '../void';
import { createMarker, createStarMarkers, createTwelveStarMarkers, type CompassMarker } from './markers';

/** A chart's directions, whether or not it holds those characters: general stars, void, then the twelve stars. */
export function getNatalMarkers(chart: Pick<PillarAnalysis, 'pillars' | 'twelveStarBasis'>): CompassMarker[] {
    const { pillars, twelveStarBasis } = chart;
    return [
        ...createStarMarkers(['cheoneul', 'taegeuk', 'munchang', 'geollok', 'geumyeo', 'yangin'], pillars.day),
        ...createStarMarkers(['cheondeok', 'woldeok'], pillars.month),
        ...getVoidBranches(pillars.day).map((branch) => createMarker('basics.void', BRANCHES[branch])),
        ...createTwelveStarMarkers(pillars[twelveStarBasis].branch),
    ];
}
