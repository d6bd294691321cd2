import { computeClimate } from '@/engine/analysis';
import { SEXAGENARY_CYCLE } from '@/engine/sexagenary';

import { parseBranch, parseStem } from './support';

function computeFromBranches(month, hour) {
    return computeClimate({
        month: SEXAGENARY_CYCLE[parseBranch(month)],
        hour: hour && SEXAGENARY_CYCLE[parseBranch(hour)],
    });
}

test.each([
    ['子', '午', -1.25, 'cool', 1.25, 'ratherWet'],
    ['午', '未', 2.75, 'hot', -2.5, 'dry'],
    ['寅', null, -1 / 3, 'even', -2 / 3, 'ratherDry'],
    ['亥', '子', -2.5, 'cold', 2.25, 'wet'],
])(
    'a %s month with the hour %s has warmth %d (%s) and wetness %d (%s)',
    (month, hour, warmth, warmthBand, wetness, wetnessBand) => {
        expect(computeFromBranches(month, hour)).toMatchObject({
            warmth: { score: warmth, band: warmthBand },
            wetness: { score: wetness, band: wetnessBand },
        });
    },
);

test.each([
    [-1.5, 'cold', '丑', '卯'],
    [-0.5, 'cool', '戌', '卯'],
    [0.5, 'warm', '辰', '卯'],
    [1.5, 'hot', '未', '卯'],
])('the boundary score %d belongs to the outer band, %s', (score, band, month, hour) => {
    expect(computeFromBranches(month, hour).warmth).toMatchObject({ score, band });
});

test("a value with the month's sign reinforces it", () => {
    expect(computeFromBranches('子', '午').warmth.mainQi).toEqual({ value: -2, effect: 'reinforces' });
});

test('a value with the opposite sign tempers the month', () => {
    expect(computeFromBranches('子', '午').warmth.hour).toEqual({ value: 3, effect: 'tempers' });
});

test.each([
    ['卯', '午'],
    ['午', '卯'],
])('a zero on either side is neutral: %s month, %s hour', (month, hour) => {
    expect(computeFromBranches(month, hour).warmth.hour.effect).toBe('neutral');
});

test('the main qi of the month and the hour are named', () => {
    expect(computeFromBranches('子', '午')).toMatchObject({
        monthMainQi: parseStem('癸'),
        hourMainQi: parseStem('丁'),
    });
});

test('an unknown hour has no values', () => {
    expect(computeFromBranches('寅', null)).toMatchObject({
        hourMainQi: null,
        warmth: { hour: null },
        wetness: { hour: null },
    });
});
