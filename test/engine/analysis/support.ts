import fc from 'fast-check';

import { BRANCHES, parsePillarHanja, SEXAGENARY_CYCLE, STEMS } from '@/engine/sexagenary';
import type { Pillars } from '@/engine/types';

/** Parses space-separated year, month, day and hour pillars; without the fourth, the hour is unknown. */
export function parseChart(hanja: string): Pillars {
    const [year, month, day, hour = null] = hanja.split(' ').map(parsePillarHanja);
    return { year, month, day, hour };
}

export const parseStem = (hanja: string) => STEMS.indexOf(hanja);
export const parseBranch = (hanja: string) => BRANCHES.indexOf(hanja);
export const formatBranches = (branches: readonly number[]) => branches.map((branch) => BRANCHES[branch]).join('');

export function formatCharacters({ part, characters }) {
    return characters.map((index) => (part === 'stem' ? STEMS : BRANCHES)[index]).join('');
}

export function formatRelation(relation) {
    return `${relation.term} ${formatCharacters(relation)} ${relation.members.join('-')}`;
}

const pillarArbitrary = fc.constantFrom(...SEXAGENARY_CYCLE);
const chartArbitrary = fc.record({
    year: pillarArbitrary,
    month: pillarArbitrary,
    day: pillarArbitrary,
    hour: fc.option(pillarArbitrary),
});

/** Runs `assertion` on seeded random pairs of charts, some with the hour unknown. */
export function assertForRandomCharts(assertion: (pillars: Pillars, otherPillars: Pillars) => void) {
    fc.assert(fc.property(chartArbitrary, chartArbitrary, assertion), { seed: 60, numRuns: 300 });
}
