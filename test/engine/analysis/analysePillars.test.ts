import { analysePillars } from '@/engine/analysis';
import { STEMS } from '@/engine/sexagenary';
import { DEFAULT_CONVENTIONS } from '@/engine/types';

import { assertForRandomCharts, formatBranches, parseChart } from './support';

describe('庚午 辛巳 庚辰 癸未', () => {
    const pillars = parseChart('庚午 辛巳 庚辰 癸未');
    const analysis = analysePillars(pillars, 'male');

    test('has the hidden stems of each branch', () => {
        const rows = Object.values(analysis.hiddenStems).map((row) => row.map(({ stem }) => STEMS[stem]).join(''));
        expect(rows).toEqual(['丙己丁', '戊庚丙', '乙癸戊', '丁乙己']);
    });

    test('has a ten god for every character but the day stem', () => {
        expect(analysis.tenGods).toEqual({
            year: { stem: 'peer', branch: 'directOfficer' },
            month: { stem: 'robWealth', branch: 'indirectOfficer' },
            day: { stem: null, branch: 'indirectSeal' },
            hour: { stem: 'hurtingOfficer', branch: 'directSeal' },
        });
    });

    test("has the day stem's life stage on each branch", () => {
        expect(analysis.lifeStages).toEqual({ year: 'bath', month: 'birth', day: 'nurture', hour: 'comingOfAge' });
    });

    test('counts the twelve stars from the year branch by default', () => {
        expect(analysis.twelveStars).toEqual({ year: 'general', month: 'exposure', day: 'month', hour: 'saddle' });
    });

    test('counts the twelve stars from the day branch under that convention', () => {
        const { twelveStars } = analysePillars(pillars, 'male', { ...DEFAULT_CONVENTIONS, twelveStarBasis: 'day' });
        expect(twelveStars).toEqual({ year: 'calamity', month: 'robbery', day: 'canopy', hour: 'heaven' });
    });

    test('has the sound elements from year to hour', () => {
        expect(analysis.napeum).toEqual(['路傍土', '白蠟金', '白蠟金', '楊柳木']);
    });

    test("has the day pillar's void branches", () => {
        expect(formatBranches(analysis.voidBranches)).toBe('申酉');
    });
});

test('the pillars that hold a void branch are listed', () => {
    expect(analysePillars(parseChart('甲戌 丙寅 甲子 乙亥'), 'female').voidPositions).toEqual(['year', 'hour']);
});

test('an unknown hour has no values', () => {
    expect(analysePillars(parseChart('己卯 丙子 戊午'), 'male')).toMatchObject({
        hiddenStems: { hour: null },
        tenGods: { hour: null },
        lifeStages: { hour: null },
        twelveStars: { hour: null },
        napeum: ['城頭土', '澗下水', '天上火'],
    });
});

test('every star of a chart without its hour is also a star of the whole chart', () => {
    assertForRandomCharts((pillars) => {
        const { spiritStars } = analysePillars({ ...pillars, hour: null }, 'male');
        expect(analysePillars(pillars, 'male').spiritStars).toEqual(expect.arrayContaining(spiritStars));
    });
});

test('an analysis survives a JSON round trip', () => {
    assertForRandomCharts((pillars) => {
        const analysis = analysePillars(pillars, 'female');
        expect(JSON.parse(JSON.stringify(analysis))).toEqual(analysis);
    });
});

test('cached tables carry no state from one chart to the next', () => {
    assertForRandomCharts((pillars, otherPillars) => {
        const expected = JSON.stringify(analysePillars(pillars, 'male'));
        analysePillars(otherPillars, 'male');
        expect(JSON.stringify(analysePillars(pillars, 'male'))).toBe(expected);
    });
});
