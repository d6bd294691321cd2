import { traceEllipse, traceRectangle } from '@/components/drawing/geometry';
import {
    createFire,
    createHalo,
    createRoofs,
    fillPath,
    fillSnow,
    type Motif,
    strokePath,
    traceConifer,
    traceEach,
    traceFlame,
    traceFlower,
    traceMound,
    traceTuft,
} from './shapes';

// prettier-ignore
const INK_POOL: Motif = [
    fillPath('stone', traceEach(traceEllipse, [[2, 0, 49, 15], [-10, 8, 34, 12]])),
    fillPath('ink', traceEach(traceEllipse, [[2, 0, 45, 12.5], [-10, 7, 30, 10]])),
    strokePath('gemShade', 0.9, traceEach(traceEllipse, [[-6, 2, 7, 2], [-6, 2, 16, 5]]) + 'M18-5H32M22 4H36M-34 9H-26', 0.75),
    fillPath('pine', traceEach(traceTuft, [[34, -11, 20], [-28, -11, 13]])),
    fillPath('stoneShade', traceEach(traceMound, [[22, -11, 11], [44, -3, 8], [-38, -5, 7]])),
    fillPath('stoneLight', traceEach(traceEllipse, [[30, 13, 7, 3.4], [19, 17, 4.5, 2.4], [10, -13, 5, 2.6]])),
];

// prettier-ignore
const WILLOW_STRANDS = [[-26, -48, 30], [-19, -54, 42], [-12, -58, 32], [-4, -60, 22], [9, -60, 26], [16, -58, 42], [23, -54, 36], [30, -47, 38]];

function traceStrand(x: number, y: number, length: number): string {
    return `M${x * 0.4} ${y - 4}Q${x * 1.15} ${y - 8} ${x * 1.15} ${y + length}`;
}

// prettier-ignore
const WILLOW_BANK: Motif = [
    fillPath('water', traceEllipse(6, 8, 46, 11)),
    strokePath('foam', 1, 'M10 13H28M32 8H42M-18 14H-4', 0.8),
    fillPath('soil', 'M-42 6Q-38-10-6-10T38 0Q20 8-6 7T-42 6Z'),
    fillPath('crop', 'M-41 1Q-34-12-6-12T36-3Q16 2-6 1T-41 1Z'),
    fillPath('bark', 'M-11-2Q-2-14-6-28T0-58L3-57Q-2-42 2-28T2-2Z'),
    fillPath('willow', 'M-28-34Q-30-62-4-64Q32-68 33-32Q20-50 2-48T-28-34Z', 0.55),
    strokePath('willow', 3, traceEach(traceStrand, WILLOW_STRANDS)),
    strokePath('crop', 1.3, traceEach(traceStrand, WILLOW_STRANDS.map(([x, y, length]) => [x - 3, y, length - 7]))),
];

// prettier-ignore
const BROAD_VALLEY: Motif = [
    fillPath(['ridgeShade', 'ridge', 'horizon'], 'M-34-14Q-16-46-6-48Q2-46 8-36Q14-42 20-38L40-14Z'),
    fillPath('crop', 'M-12-20H16L52 4Q0 22-48 4Z'),
    fillPath(['groundShade', 'groundShade', 'ground'], 'M-104-14Q-70-28-54-56Q-46-66-38-56Q-22-30-3-19Q-30-6-48 6Q-84 4-104-14ZM82 0Q62-22 52-44Q46-53 39-45Q24-26 6-19Q30-8 48 8Q70 8 82 0Z'),
    fillPath('groundLight', 'M-46-61Q-42-61-38-56Q-22-30-3-19Q-18-12-30-5L-42-24-38-38ZM45-49Q42-49 39-45Q24-26 6-19Q22-12 32-4L42-20 39-32Z', 0.5),
    fillSnow('M-61-45L-54-56Q-46-66-38-56L-30-44-39-48-45-41-52-48ZM32-37L39-45Q46-53 52-44L57-34 49-38 43-33 39-38Z'),
    fillPath('water', 'M1-20C-8-12 8-9-4-1S-18 10-20 15Q-6 20 8 16C-4 8 16 2 10-6S0-13 4-20Z'),
    fillPath('pine', traceEach(traceConifer, [[-56, 2, 16], [-46, 8, 22], [-35, 6, 15], [-62, -24, 11], [34, 8, 15], [45, 12, 22], [56, 9, 16], [60, -14, 10]])),
];

// prettier-ignore
const FOREST_CROWNS = [[-32, -16, 11, 16], [-8, -20, 14, 22], [17, -12, 11, 16], [38, -15, 10, 15]];

// prettier-ignore
const JADE_FOREST: Motif = [
    fillPath('groundShade', traceEllipse(2, 6, 50, 9), 0.45),
    fillPath('pine', traceEach(traceConifer, [[-38, -2, 44], [-20, -2, 62], [8, -2, 68], [29, -2, 54]])),
    fillPath('jadeLight', traceEach(traceEllipse, FOREST_CROWNS)),
    fillSnow(traceEach(traceEllipse, FOREST_CROWNS.map(([x, y, radiusX, radiusY]) => [x, y - 3, radiusX - 2, radiusY - 2]))),
    fillPath('jade', traceEach(traceEllipse, FOREST_CROWNS.map(([x, y, radiusX, radiusY]) => [x + 2, y + 3, radiusX - 2, radiusY - 3]))),
    strokePath('charcoal', 1.6, traceEach((x, y) => `M${x} ${y}v25m0-14l5-6m-5 1l-4-5`, FOREST_CROWNS)),
];

// prettier-ignore
const CATTAILS = [[-36, 2, 34], [-29, 4, 44], [-22, 2, 30], [36, 4, 32], [43, 5, 24]];

// prettier-ignore
const GRASSY_MARSH: Motif = [
    fillPath('groundShade', traceEllipse(2, 4, 52, 15), 0.5),
    fillPath('water', traceEach(traceEllipse, [[-10, -2, 34, 7], [14, 6, 34, 7], [-14, 13, 22, 4]])),
    strokePath('pine', 1.1, traceEach((x, y, height) => `M${x} ${y}v${-height - 4}`, CATTAILS)),
    strokePath('bark', 3.6, traceEach((x, y, height) => `M${x} ${y - height}v7`, CATTAILS)),
    fillPath('pine', traceEach(traceTuft, [[-34, 6, 24], [-22, 6, 18], [39, 8, 20], [-6, -6, 13], [22, 17, 12], [-40, 14, 11]])),
    strokePath('charcoal', 1, 'M8-13V5M12-13L14-5 11 4M3-36L-5-34'),
    strokePath('snow', 2.8, 'M5-19C-1-25 11-31 6-36H3'),
    fillPath('snow', 'M2-20Q14-27 22-11Q6-9 2-20Z'),
    fillPath('charcoal', 'M16-19Q22-16 25-9L15-11Z'),
];

// prettier-ignore
const POST_STATION: Motif = [
    fillPath('sand', traceEllipse(2, 6, 50, 10)),
    fillPath('stone', traceEach(traceRectangle, [[-38, -2, 64, 6], [-14, 4, 16, 3]])),
    fillPath('plaster', traceRectangle(-33, -25, 54, 23)),
    fillPath('window', traceEach(traceRectangle, [[-28, -19, 9, 9], [-11, -19, 10, 17], [7, -19, 9, 9]])),
    strokePath('bark', 2, 'M-33-25V-3M-15-25V-3M3-25V-3M21-25V-3M38 6V-60M28 0H52M31-3V7M49-3V7'),
    ...createRoofs([[-6, -23, 40, 20]]),
    fillPath('lacquer', 'M39-60Q48-62 58-56L52-52 58-46Q48-49 39-46Z'),
];

const BEACON_TOWER: Motif = [
    fillPath('groundShade', traceEllipse(2, 5, 42, 7), 0.45),
    fillPath('cloud', 'M2-60C-2-76 16-72 18-80S36-92 46-84C34-84 34-74 24-70S10-66 2-60Z', 0.6),
    ...createHalo('glow', 0, -53, 28),
    ...createFire(0, -43, 26),
    fillPath('stone', 'M-32 5L-28-15H-16Q-17-32-9-41H9Q17-32 16-15H28L32 5Z'),
    fillPath('stoneShade', 'M12 5L10-15H5Q8-30 3-41H9Q17-32 16-15H28L32 5ZM-12-45H12V-40H-12Z'),
    strokePath(
        'stoneLight',
        0.9,
        'M-28-15H9M-29-8H10M-30-1H10M-18-15V-8M-2-15V-8M-10-8V-1M4-8V-1M-22-8V-1M-13-32H4',
        0.8,
    ),
    fillPath('flame', 'M-7-17V-23A4 4 0 0 1 1-23V-17Z'),
];

// prettier-ignore
const RED_FLOWERS = [[-32, -10, 7], [-4, -18, 8], [26, -6, 7.5], [-16, 6, 6], [42, 4, 5]];
// prettier-ignore
const PALE_FLOWERS = [[-19, -10, 5], [12, -12, 6], [4, 3, 7], [-38, 3, 5], [38, -12, 4.5], [22, 9, 4.5]];

// prettier-ignore
const FLOWER_GARDEN: Motif = [
    fillPath('plaster', traceEach(traceRectangle, [[-42, -28, 88, 24], [6, -42, 26, 16]])),
    fillPath('lacquer', 'M11-10V-30A8 8 0 0 1 27-30V-10Z'),
    strokePath('roof', 4, 'M-43-29H4M34-29H47'),
    ...createRoofs([[19, -40, 21, 11]]),
    fillPath('pine', traceEach(traceMound, [[-26, 4, 24], [0, -2, 27], [29, 5, 23]])),
    fillPath('jade', traceEach(traceMound, [[-20, 12, 19], [14, 14, 23]])),
    fillPath('petal', traceEach(traceFlower, RED_FLOWERS)),
    fillPath('petalLight', traceEach(traceFlower, PALE_FLOWERS)),
    fillPath('bronze', traceEach(traceEllipse, [...RED_FLOWERS, ...PALE_FLOWERS].map(([x, y, radius]) => [x, y, radius / 4]))),
];

// prettier-ignore
const GREAT_CITY: Motif = [
    fillPath('sand', 'M-7 4H7L18 18Q0 22-18 18Z'),
    fillPath('plaster', traceEach(traceRectangle, [[-45, -28, 20, 14], [26, -33, 20, 19]])),
    fillPath('lacquer', traceEach(traceRectangle, [[-18, -35, 36, 14], [-13, -52, 26, 12]])),
    fillPath('stoneLight', 'M-50 5V-16H-24V-22H24V-16H52V5Z' + traceEach((x) => traceRectangle(x, -20, 6, 5), [[-50], [-41], [-32], [28], [37], [46]])),
    strokePath('stone', 0.9, 'M-50-9H52M-50-2H52M-24-16V5M24-16V5M-38-9V-2M38-9V-2M-50 5H52'),
    fillPath('roof', 'M-8 5V-7A8 8 0 0 1 8-7V5Z'),
    fillPath('window', traceEach((x, y) => traceRectangle(x, y, 5, 5), [[-14, -30], [-6, -30], [2, -30], [10, -30], [-7, -49], [2, -49], [-38, -26], [30, -29], [38, -29]])),
    ...createRoofs([[-35, -27, 16, 9], [36, -32, 16, 9], [0, -33, 29, 11], [0, -50, 24, 14]]),
];

// prettier-ignore
const TEMPLE_BELL: Motif = [
    fillPath('groundShade', traceEllipse(2, 6, 44, 7), 0.45),
    fillPath('stone', traceEach(traceRectangle, [[-34, 1, 68, 6], [-29, -4, 58, 5]])),
    fillPath('lacquer', traceEach(traceRectangle, [[-24, -46, 4.5, 42], [19.5, -46, 4.5, 42]])),
    fillPath('jade', traceRectangle(-27, -47, 54, 5)),
    fillPath('bronze', 'M-13-10Q-10-16-10-27Q-10-37-2-38V-42H2V-38Q10-37 10-27Q10-16 13-10Z'),
    strokePath('bark', 1, 'M-10-14H10M-8-31H8' + traceEllipse(0, -22, 3)),
    ...createRoofs([[0, -46, 42, 22]]),
];

// prettier-ignore
const EMBERS = [[-36, 6, 10], [-27, 10, 15], [8, 15, 11], [32, 8, 16], [41, 5, 9]];

// prettier-ignore
const BURNT_PLAIN: Motif = [
    fillPath('ash', traceEach(traceEllipse, [[0, 1, 50, 12], [-8, 9, 34, 10]])),
    fillPath('charcoal', traceEach(traceEllipse, [[-8, 0, 32, 6], [14, 7, 26, 5]])),
    strokePath('cloud', 3.5, 'M-28-10C-36-20-22-26-29-38M33-14C26-24 40-30 33-44', 0.45),
    strokePath('charcoal', 2.8, 'M-8 0L-7-26-12-42M-7-22L3-33 4-41M-8-13L-17-22M17 2L18-20M18-10L24-16'),
    fillPath('flame', traceEach(traceFlame, EMBERS) + traceEach(traceEllipse, [[-20, -30, 1], [12, -28, 1.2], [26, -34, 0.9], [-12, 6, 1.2], [2, 3, 1]])),
    fillPath('glow', traceEach(traceFlame, EMBERS.map(([x, y, height]) => [x, y, height / 2]))),
];

// prettier-ignore
const PLUNGING_RIVER: Motif = [
    fillPath(['groundShade', 'groundShade', 'ground'], 'M-100-10Q-62-24-44-50Q-30-68 0-64T40-48Q52-18 76 0Q0 12-100-10Z'),
    fillPath('stoneShade', 'M-44 4L-39-28-30-36-27-58-12-63H12L27-57 31-38 41-26 47 4Z'),
    fillPath('stone', 'M-44 4L-39-28-30-36-27-58-12-63-17-34-27-22-28 4ZM12-63L27-57 22-36 28-18 22 4H12Z'),
    fillPath('leaf', traceEach(traceMound, [[-21, -57, 13], [21, -56, 12], [-37, -27, 9], [37, -25, 10]])),
    fillPath('leafLight', traceEach(traceMound, [[-23, -62, 8], [20, -61, 7], [36, -29, 6]])),
    fillPath('water', traceEllipse(1, 7, 44, 10) + 'M-9-64H9Q13-36 14 4H-14Q-13-36-9-64Z'),
    strokePath('foam', 1.7, 'M-6-62L-8-34M0-58V-14M6-62L7-44M-8-26L-9-6M8-36L9-6M-28 11H-16M14 13H28', 0.9),
    fillPath('foam', traceEach(traceMound, [[-10, 5, 11], [9, 6, 12]])),
];

/** Indexed by branch, 子 to 亥. */
export const BRANCH_MOTIFS: readonly Motif[] = [
    INK_POOL,
    WILLOW_BANK,
    BROAD_VALLEY,
    JADE_FOREST,
    GRASSY_MARSH,
    POST_STATION,
    BEACON_TOWER,
    FLOWER_GARDEN,
    GREAT_CITY,
    TEMPLE_BELL,
    BURNT_PLAIN,
    PLUNGING_RIVER,
];
