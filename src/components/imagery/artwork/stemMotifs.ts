import { traceEllipse, traceRectangle } from '@/components/drawing/geometry';
import {
    createHalo,
    createRoofs,
    fillPath,
    fillSnow,
    type Motif,
    strokePath,
    traceBlade,
    traceEach,
    traceFlame,
    traceFlower,
    traceLeaf,
    traceMound,
    traceSparkle,
    traceTuft,
} from './shapes';

const GROUND_SHADOW = fillPath('groundShade', traceEllipse(2, 2, 25, 4.5), 0.45);

// prettier-ignore
const CANOPY = [[-14, -46, 19], [16, -56, 21], [-11, -69, 21], [10, -80, 19], [-2, -93, 16]];

// prettier-ignore
export const TALL_TREE: Motif = [
    GROUND_SHADOW,
    fillPath('bark', 'M-9 3Q-3-4-3.5-36L-2-92H2L3.5-36Q3-4 10 3Z'),
    strokePath('bark', 2.6, 'M0-32Q-10-36-14-46M1-42Q12-46 16-56'),
    fillPath('leafLight', traceEach(traceMound, CANOPY.map(([x, y, radius]) => [x, y - 2, radius]))),
    fillPath('leaf', traceEach(traceMound, CANOPY.map(([x, y, radius]) => [x + 2, y + 1, radius * 0.78]))),
];

// prettier-ignore
const VINE_FLOWERS = [[-10, -44, 6.5], [13, -30, 6], [-17, -20, 5]];

// prettier-ignore
export const VINE: Motif = [
    GROUND_SHADOW,
    fillPath('jade', traceEach(traceBlade, [[-9, 2, 24, -20], [-6, 2, 38, -16], [5, 2, 44, 19], [9, 2, 24, 20]])),
    strokePath('pine', 1.8, 'M0 2C-9-14 9-24 1-38S-4-64 8-64C16-63 14-53 8-55'),
    fillPath('pine', traceEach(traceLeaf, [[-2, -10, 15, -65], [1, -18, 15, 70], [3, -28, 15, -60], [0, -40, 15, 50], [-3, -52, 13, -45]]) + traceEach(traceTuft, [[-15, 4, 13], [14, 4, 15], [0, 5, 12]])),
    fillPath('violet', traceEach(traceFlower, VINE_FLOWERS)),
    fillPath('petalLight', traceEach(traceEllipse, VINE_FLOWERS.map(([x, y]) => [x, y, 1.8]))),
];

// prettier-ignore
export const LANTERN: Motif = [
    fillPath('glow', traceEllipse(0, 2, 28, 7), 0.3),
    ...createHalo('glow', 0, -37, 34),
    fillPath('stoneShade', 'M-14 3V-2L-5-7V-21L-14-25V-28H-11V-47H11V-28H14V-25L5-21V-7L14-2V3Z' + traceEllipse(0, -59, 3.2)),
    fillPath('stone', 'M-14 3V-2L-5-7V-21L-14-25V-28H0V3Z'),
    fillPath('glow', traceRectangle(-7.5, -46, 15, 17)),
    fillPath('flame', traceFlame(0, -31, 13)),
    ...createRoofs([[0, -46, 20, 11]]),
];

// prettier-ignore
const SEEDLINGS = [[-26, 12, 9], [-11, 14, 9], [4, 14, 9], [19, 12, 9], [-21, 1, 7], [-9, 2, 7], [3, 2, 7], [15, 1, 7], [-17, -8, 5], [-7, -7, 5], [2, -7, 5], [11, -8, 5]];

// prettier-ignore
export const FIELD: Motif = [
    fillPath('sand', 'M-70-27Q-20-30 16-24L34 16Q-10 26-70 19Z'),
    fillPath('crop', 'M-70-25L-20-26-24-16-70-15ZM-70 1L-31 1-39 19-70 17Z'),
    fillPath('willow', 'M-17-26L14-22 18-15-21-16ZM-70-13L-25-14-30-1-70-1Z'),
    fillPath('soil', 'M-22-14L18-13 31 15Q0 21-36 19Z'),
    strokePath('bark', 1.4, 'M-12-13L-20 18M-2-13L-4 18M6-12L13 16', 0.7),
    strokePath('sand', 0.7, 'M-70-20H-23M-70-7H-28M-70 7H-34M-70 13H-37M-18-21L15-19', 0.8),
    fillPath('crop', traceEach(traceTuft, SEEDLINGS)),
];

export const ROCK: Motif = [
    GROUND_SHADOW,
    fillPath('stone', 'M-25 3L-22-26-10-52 6-57 18-36 22 3Z'),
    fillPath('stoneLight', 'M-22-26L-10-52 6-57-2-34-13-20-25 3Z'),
    fillPath('stoneShade', 'M6-57L18-36 22 3H2L7-18-2-34Z'),
    fillPath('stone', 'M9 6L13-11 23-15 30-5 29 6Z'),
    fillPath('stoneLight', 'M9 6L13-11 23-15 19-4ZM-30 7L-27-1-19-2-15 7Z'),
    fillSnow('M-15-42L-10-53 6-58 13-45 5-48-1-42-7-46Z'),
];

// prettier-ignore
export const JEWELS: Motif = [
    GROUND_SHADOW,
    ...createHalo('gem', 0, -20, 30),
    fillPath('gem', 'M-5 0L-9-34 0-48 9-34 5 0ZM-8 0L-22-17-22-30-11-24-2-4ZM4-2L13-27 23-32 24-20 11 0Z'),
    fillPath('gemShade', 'M0-48L9-34 5 0H0L2-33ZM-22-30L-22-17-8 0-6-2ZM23-32L24-20 11 0 8-1Z'),
    fillPath('stoneShade', 'M-20 4L-14-5-4-2 4-6 15-3 21 4Z'),
    fillPath('starlight', 'M0-48L-9-34-5-4-3-33Z' + traceEach(traceSparkle, [[14, -45, 6], [-18, -39, 4.5], [28, -12, 3.5]])),
];

export const SUN: Motif = [...createHalo('corona', 0, 0, 56), fillPath('sun', traceEllipse(0, 0, 23))];

export const MOUNTAIN: Motif = [
    fillPath(
        ['ridge', 'ridge', 'horizon'],
        'M-122 0Q-88-24-68-62Q-61-73-53-64L-44-56Q-26-84-10-118Q-2-131 7-118Q20-92 34-74L43-82Q50-88 55-78Q78-28 124 0Z',
    ),
    fillPath(
        ['ridgeShade', 'ridgeShade', 'horizon'],
        'M-1-124Q4-123 7-118Q20-92 34-74L43-82Q50-88 55-78Q78-28 124 0H8L20-30 0-56 9-76-4-96Z',
    ),
    fillPath('ridgeShade', 'M-60-69L-53-64-44-56-32-22-52-42Z', 0.6),
    fillPath(
        'stoneLight',
        'M-22-94L-10-118Q-6-124-1-124L-4-96-11-102-17-86ZM43-82Q46-85 49-84L46-62 41-70 36-68Z',
        0.55,
    ),
    fillSnow(
        'M-26-86L-10-118Q-2-131 7-118L23-89 12-95 4-82-5-96-15-82-18-92ZM36-76L43-82Q50-88 55-78L61-65 50-70 44-65Z',
    ),
];

// prettier-ignore
const RAINDROPS = [[-32, 10], [-18, 14], [-4, 9], [10, 14], [24, 9], [38, 13], [-38, 30], [-24, 35], [-10, 29], [4, 35], [18, 29], [32, 33], [-30, 55], [-16, 50], [-2, 56], [12, 50], [26, 54], [-22, 72], [6, 72]];

// prettier-ignore
export const RAIN_CLOUD: Motif = [
    strokePath('rain', 1.5, traceEach((x, y) => `M${x} ${y}l-3 10`, RAINDROPS), 0.85),
    fillPath('cloud', traceEach(traceMound, [[-8, -4, 36], [26, -2, 24]])),
    fillPath('cloudShade', traceEach(traceMound, [[-26, 2, 24], [8, 3, 27], [37, 2, 16]])),
];

/** One boat sails on the water for each 壬. */
export const BOAT: Motif = [
    strokePath('foam', 1.2, 'M-22 4H8M14 4H24M-10 8H12', 0.6),
    fillPath('plaster', 'M-1-34Q14-24 13-8H-1ZM-4-26Q-13-18-14-8H-4Z'),
    fillPath('bark', 'M-19-7Q0-3 20-8Q16 2 9 2H-10Q-16 1-19-7ZM-3-36H-1V-4H-3Z'),
];
