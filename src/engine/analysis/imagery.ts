import { BRANCHES, type Branch } from '../sexagenary';
import type { Pillars } from '../types';

const SEASON_BRANCHES = { spring: '寅卯辰', summer: '巳午未', autumn: '申酉戌', winter: '亥子丑' };
const LIGHT_BRANCHES = { dawn: '寅卯', day: '辰巳午未申', dusk: '酉戌', night: '亥子丑' };

/** The season of a month branch. */
export type Season = keyof typeof SEASON_BRANCHES;

/** The light of an hour branch. */
export type Light = keyof typeof LIGHT_BRANCHES;

/** The setting of the imagery (物象) scene; `light` is `null` when the birth hour is unknown. */
export interface ImagerySetting {
    season: Season;
    light: Light | null;
}

function findGroup<Group extends string>(branchesByGroup: Record<Group, string>, branch: Branch): Group {
    const groups = Object.keys(branchesByGroup) as Group[];
    return groups.filter((group) => branchesByGroup[group].includes(BRANCHES[branch]))[0];
}

/** The season from the month branch and the light from the hour branch. */
export function getImagerySetting(pillars: Pick<Pillars, 'month' | 'hour'>): ImagerySetting {
    return {
        season: findGroup(SEASON_BRANCHES, pillars.month.branch),
        light: pillars.hour ? findGroup(LIGHT_BRANCHES, pillars.hour.branch) : null,
    };
}
