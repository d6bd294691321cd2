import { SEXAGENARY_CYCLE, type Branch, type Pillar } from '../sexagenary';
import type { PillarPosition, Pillars } from '../types';

/** The ten pillars from 甲 to 癸 that form one decade (旬), and the two branches that they leave out. */
export interface VoidRow {
    pillars: Pillar[];
    voidBranches: [Branch, Branch];
}

// A pillar's own branch is never void.
const SEARCHED_POSITIONS: readonly PillarPosition[] = ['year', 'month', 'hour'];

/** The two void (空亡) branches of a pillar: those that follow the 癸 pillar of its decade. */
export function getVoidBranches(pillar: Pillar): [Branch, Branch] {
    const firstBranch = (pillar.branch + 10 - pillar.stem) % 12;
    return [firstBranch, firstBranch + 1];
}

/** A pillar's row of the void table. */
export function getVoidRow(pillar: Pillar): VoidRow {
    const voidBranches = getVoidBranches(pillar);
    return {
        pillars: SEXAGENARY_CYCLE.filter((candidate) => getVoidBranches(candidate)[0] === voidBranches[0]),
        voidBranches,
    };
}

export function findVoidPositions(pillars: Pillars): PillarPosition[] {
    const voidBranches = getVoidBranches(pillars.day);
    return SEARCHED_POSITIONS.filter((position) => {
        const pillar = pillars[position];
        return pillar && voidBranches.includes(pillar.branch);
    });
}
