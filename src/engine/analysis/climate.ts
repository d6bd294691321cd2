import { BRANCHES, STEMS, type Stem } from '../sexagenary';
import type { Pillars } from '../types';
import { getMainQi } from './hiddenStems';

/** Every climate value and score lies between minus and plus this limit; positive is warm or wet. */
export const CLIMATE_SCORE_LIMIT = 3;

const WARMTH = {
    branches: { 子: -3, 丑: -3, 寅: -1, 卯: 0, 辰: 1, 巳: 2, 午: 3, 未: 3, 申: 1, 酉: 0, 戌: -1, 亥: -2 },
    stems: { 甲: 1, 乙: 1, 丙: 3, 丁: 2, 戊: 0, 己: 0, 庚: -1, 辛: -1, 壬: -3, 癸: -2 },
    bands: ['cold', 'cool', 'even', 'warm', 'hot'],
} as const;

const WETNESS = {
    branches: { 子: 3, 丑: 2, 寅: -1, 卯: 1, 辰: 2, 巳: -2, 午: -3, 未: -2, 申: 1, 酉: -1, 戌: -2, 亥: 2 },
    stems: { 甲: 0, 乙: 0, 丙: -2, 丁: -2, 戊: -1, 己: 1, 庚: 0, 辛: 0, 壬: 2, 癸: 2 },
    bands: ['dry', 'ratherDry', 'even', 'ratherWet', 'wet'],
} as const;

/** The band of a warmth score, from `cold` to `hot`. */
export type WarmthBand = (typeof WARMTH.bands)[number];

/** The band of a wetness score, from `dry` to `wet`. */
export type WetnessBand = (typeof WETNESS.bands)[number];

/** How a character acts on the month branch: equal signs reinforce, opposite signs temper, a zero is neutral. */
export type ClimateEffect = 'reinforces' | 'tempers' | 'neutral';

/** One axis of the climate, with the three values behind its score. */
export interface ClimateAxis<Band> {
    /** The unrounded mean of the values below, with `month` counted twice. */
    score: number;
    band: Band;
    month: { value: number };
    mainQi: { value: number; effect: ClimateEffect };
    hour: { value: number; effect: ClimateEffect } | null;
}

/** A chart's climate (調候). */
export interface Climate {
    monthMainQi: Stem;
    /** Named only; it takes no part in the scores. */
    hourMainQi: Stem | null;
    warmth: ClimateAxis<WarmthBand>;
    wetness: ClimateAxis<WetnessBand>;
}

interface AxisTable<Band> {
    branches: Record<string, number>;
    stems: Record<string, number>;
    bands: readonly Band[];
}

function getBandIndex(score: number): number {
    if (score <= -1.5) return 0;
    if (score <= -0.5) return 1;
    if (score < 0.5) return 2;
    if (score < 1.5) return 3;
    return 4;
}

function getEffect(monthValue: number, value: number): ClimateEffect {
    if (monthValue === 0 || value === 0) {
        return 'neutral';
    }
    return Math.sign(monthValue) === Math.sign(value) ? 'reinforces' : 'tempers';
}

function computeAxis<Band>(table: AxisTable<Band>, pillars: Pick<Pillars, 'month' | 'hour'>): ClimateAxis<Band> {
    const month = table.branches[BRANCHES[pillars.month.branch]];
    const mainQi = table.stems[STEMS[getMainQi(pillars.month.branch)]];
    const hour = pillars.hour ? table.branches[BRANCHES[pillars.hour.branch]] : null;
    const score = hour === null ? (2 * month + mainQi) / 3 : (2 * month + mainQi + hour) / 4;
    return {
        score,
        band: table.bands[getBandIndex(score)],
        month: { value: month },
        mainQi: { value: mainQi, effect: getEffect(month, mainQi) },
        hour: hour === null ? null : { value: hour, effect: getEffect(month, hour) },
    };
}

/** Scores the month branch, its main qi and the hour branch. The numeric scale is this app's convention. */
export function computeClimate(pillars: Pick<Pillars, 'month' | 'hour'>): Climate {
    return {
        monthMainQi: getMainQi(pillars.month.branch),
        hourMainQi: pillars.hour ? getMainQi(pillars.hour.branch) : null,
        warmth: computeAxis(WARMTH, pillars),
        wetness: computeAxis(WETNESS, pillars),
    };
}
