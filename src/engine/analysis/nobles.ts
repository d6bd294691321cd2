import type { Branch } from '../sexagenary';
import { PILLAR_POSITIONS, type PillarPosition, type Pillars } from '../types';
import { getStarTargets } from './stars/starRules';

const NOBLE_KEYS = ['cheoneul', 'taegeuk'] as const;

/** A noble star of the day stem: its branches, and the pillars that hold one of them (possibly none). */
export interface Noble {
    key: (typeof NOBLE_KEYS)[number];
    branches: Branch[];
    positions: PillarPosition[];
}

/** The Heavenly Noble (天乙貴人) and the Taegeuk Noble (太極貴人), in that order. */
export function findNobles(pillars: Pick<Pillars, 'day'> & Partial<Pillars>): Noble[] {
    return NOBLE_KEYS.map((key) => {
        const branches = getStarTargets(key, pillars.day)
            .filter((target) => target.part === 'branch')
            .map((target) => target.branch);
        const positions = PILLAR_POSITIONS.filter((position) =>
            branches.some((branch) => branch === pillars[position]?.branch),
        );
        return { key, branches, positions };
    });
}
