import { traceEllipse, traceRectangle } from '@/components/drawing/geometry';
import type { Season } from '@/engine';
import {
    fillPath,
    type Motif,
    strokePath,
    traceConifer,
    traceEach,
    traceLeaf,
    traceMound,
    traceSparkle,
    traceTuft,
} from './shapes';

export const SCENE_SIZE = { width: 360, height: 400 };

const HORIZON_Y = 180;

/** Evenly spread `[x, y, variation]` triples from the R2 low-discrepancy sequence; `variation` is in [0, 1). */
function scatterPoints(count: number, top: number, bottom: number): number[][] {
    return Array.from({ length: count }, (_, index) => [
        Math.round(((0.3 + index * 0.7549) % 1) * SCENE_SIZE.width + 9 * Math.sin(index * index)),
        Math.round(top + ((0.2 + index * 0.5698) % 1) * (bottom - top)),
        (index * 0.618) % 1,
    ]);
}

export const SKY: Motif = [
    fillPath(['zenith', 'sky', 'horizon', 'horizon'], traceRectangle(0, 0, SCENE_SIZE.width, 215)),
];

// prettier-ignore
export const NIGHT_SKY: Motif = [
    fillPath('starlight', traceEach((x, y, variation) => traceEllipse(x, y, 0.4 + variation * 0.6), scatterPoints(60, 4, 140)), 0.75),
    fillPath('starlight', traceEach(traceSparkle, [[34, 24, 3.5], [132, 62, 3], [196, 20, 4], [300, 104, 3], [338, 18, 3]])),
];

// prettier-ignore
export const DAYLIT_SKY: Motif = [
    strokePath('horizon', 8, 'M-4 78H58M30 86H104M262 112H330M300 104H364M150 40H206M178 48H236', 0.4),
    strokePath('roof', 1.1, traceEach((x, y) => `M${x} ${y}q3-3 5.5 1q2.5-4 5.5-1`, [[196, 76], [211, 68], [215, 84]]), 0.7),
];

export const FAR_RIDGE: Motif = [
    fillPath(
        ['ridgeShade', 'horizon'],
        'M0 140Q18 120 34 126T70 134Q92 112 112 128T160 146Q186 128 206 138T250 140Q280 116 300 128T360 124V200H0Z',
    ),
];

export const NEAR_RIDGE: Motif = [
    fillPath(
        ['ridge', 'ridge', 'horizon'],
        'M0 154Q26 138 52 152T110 160Q140 150 170 162T240 158Q276 142 306 152T360 146V186H0Z',
    ),
];

const VALLEY_FLOOR = traceRectangle(0, HORIZON_Y, SCENE_SIZE.width, SCENE_SIZE.height - HORIZON_Y);

// prettier-ignore
export const PLAIN: Motif = [
    fillPath('horizon', VALLEY_FLOOR),
    fillPath('groundShade', traceEach(traceConifer, [[14, 184, 15], [24, 182, 20], [34, 182, 14], [138, 188, 12], [147, 190, 16], [156, 190, 11]])),
    fillPath(['ground', 'groundLight'], 'M0 182Q60 170 130 185T260 186 360 180V240H0Z'),
];

export const OPEN_WATER: Motif = [
    fillPath(['horizon', 'water', 'water', 'water'], VALLEY_FLOOR),
    strokePath(
        'foam',
        1,
        traceEach((x, y) => `M${x} ${y}q${y / 80} -2.5 ${y / 40} 0t${y / 40} 0`, scatterPoints(46, 188, 396)),
        0.45,
    ),
];

// The ground under one pillar, in that pillar's coordinates. It rises towards negative x, the nearer edge of the scene.
const CREST = 'M-170-34C-110-42-50-26 10-21';
// prettier-ignore
const GRASS = fillPath('groundShade', traceEach(traceTuft, [[-84, 20, 7], [-34, 22, 6], [78, 8, 6], [-92, -18, 5]]), 0.55);

// Thickets behind the crest, which separate one depth from the next.
// prettier-ignore
const THICKETS: Motif = [
    fillPath('groundShade', traceEach(traceMound, [[-104, -34, 24], [-70, -28, 22], [-38, -23, 15], [70, -7, 13]]), 0.5),
    fillPath('groundShade', traceEach(traceMound, [[-118, -33, 18], [-88, -30, 16], [-54, -24, 12], [60, -12, 9]])),
];

export const HILL: Motif = [
    ...THICKETS,
    fillPath(['ground', 'groundLight', 'groundLight'], `${CREST}C70-16 110-6 170 18S330 44 480 24V190H-170Z`),
    fillPath('groundShade', 'M-170-34C-130-39-96-34-60-29C-96-14-70 6-20 16S40 34 10 44-110 50-170 70Z', 0.16),
    fillPath('trail', 'M96-7C84 4 116 10 98 26S62 60 92 100H128C88 60 130 44 122 22S94 4 103-5Z', 0.8),
    GRASS,
];

export const HEADLAND: Motif = [
    ...THICKETS,
    fillPath('foam', 'M-170 0H90Q126 10 116 20C100 36 40 38-10 38S-120 48-170 46Z', 0.35),
    fillPath('soil', 'M-170 0H90L106 8 107 15C94 30 40 33-10 33S-120 42-170 40Z'),
    fillPath(['ground', 'ground', 'groundLight'], `${CREST}C60-17 94-6 106 8C94 23 40 26-10 26S-120 35-170 33Z`),
    GRASS,
];

/** A dark bank in the lower right corner, under the inscription. */
// prettier-ignore
export const FOREGROUND_BANK: Motif = [
    fillPath('bank', 'M170 400C214 392 226 352 276 345S340 340 360 332V400Z' + traceEach(traceTuft, [[222, 378, 13], [250, 355, 11], [334, 343, 16], [350, 339, 22]])),
];

function traceFallingLeaf(x: number, y: number, variation: number): string {
    return traceLeaf(x, y, 4.5 + 3 * variation, 60 + 150 * variation);
}

function traceParticle(x: number, y: number, variation: number): string {
    return traceEllipse(x, y, 0.8 + variation);
}

/** Petals, fireflies, leaves and snow, drawn over the whole scene. */
export const SEASON_PARTICLES: Record<Season, Motif> = {
    spring: [fillPath('leafLight', traceEach(traceFallingLeaf, scatterPoints(26, 90, 340)))],
    summer: [fillPath('glow', traceEach(traceParticle, scatterPoints(18, 200, 340)), 0.7)],
    autumn: [fillPath('leaf', traceEach(traceFallingLeaf, scatterPoints(16, 110, 340)), 0.85)],
    winter: [fillPath('starlight', traceEach(traceParticle, scatterPoints(64, 4, 340)), 0.8)],
};
