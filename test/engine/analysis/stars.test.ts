import { analysePillars, filterStarsByPillar, getStarRule, STAR_KEYS } from '@/engine/analysis';

import { STAR_CASES } from './starCases';
import { assertForRandomCharts, parseChart } from './support';

function findMatch(chart, key) {
    return analysePillars(parseChart(chart), 'male').starMatches.find((match) => match.key === key);
}

const formatHits = (match) => match.hits.map(({ label, symbol }) => `${label} ${symbol.hanja}`);

describe.each(STAR_CASES)('$key', ({ key, present, positions, absent }) => {
    test(`marks ${positions} in ${present}`, () => {
        const labels = findMatch(present, key).hits.map(({ label }) => label);
        expect(new Set(labels)).toEqual(new Set(positions.split(' ')));
    });

    test(`is absent from ${absent}`, () => {
        expect(findMatch(absent, key)).toBeUndefined();
    });
});

test('each of the 90 stars has a test case', () => {
    expect(STAR_KEYS).toHaveLength(90);
    expect(new Set(STAR_CASES.map(({ key }) => key))).toEqual(new Set(STAR_KEYS));
});

test('a match names its basis, its targets and its hits', () => {
    expect(findMatch('庚午 辛巳 庚辰 癸未', 'cheoneul')).toMatchObject({
        basis: { label: 'day', symbol: { part: 'stem', hanja: '庚', stem: 6 } },
        targets: [{ hanja: '丑' }, { hanja: '未' }],
        hits: [{ label: 'hour', symbol: { part: 'branch', hanja: '未', branch: 7 } }],
    });
});

test('a set counts a stem and a branch of one pillar separately', () => {
    expect(formatHits(findMatch('甲午 丙寅 甲子 乙丑', 'hyeonchim'))).toEqual(['year 甲', 'year 午', 'day 甲']);
});

test('a set below its minimum count does not match', () => {
    expect(findMatch('甲午 丙寅 丙子 己丑', 'hyeonchim')).toBeUndefined();
});

test('a repeated branch does not complete a combo', () => {
    expect(findMatch('甲戌 甲戌 丙戌 戊戌', 'cheolla')).toBeUndefined();
});

test('a combo leaves out the branches of incomplete groups', () => {
    expect(formatHits(findMatch('甲子 辛未 乙丑 戊寅', 'wonjin'))).toEqual(['year 子', 'month 未']);
});

test('two complete groups of a combo form one match', () => {
    expect(formatHits(findMatch('甲子 辛未 乙丑 壬午', 'wonjin'))).toEqual([
        'year 子',
        'month 未',
        'day 丑',
        'hour 午',
    ]);
});

test('the whole table has one row for each basis value, in stem order', () => {
    const rows = getStarRule('cheoneul').rows.map(({ basisValue, targets }) =>
        [basisValue, ...targets].map(({ hanja }) => hanja).join(''),
    );
    expect(rows.join(' ')).toBe('甲丑未 乙子申 丙酉亥 丁酉亥 戊丑未 己子申 庚丑未 辛寅午 壬卯巳 癸卯巳');
});

test('filterStarsByPillar keeps the stars that mark one pillar', () => {
    const matches = ['cheoneul', 'goegang'].map((key) => findMatch('庚午 辛巳 庚辰 癸未', key));
    expect(filterStarsByPillar(matches, 'day').map(({ key }) => key)).toEqual(['goegang']);
});

test('stars are listed once each, in the order of STAR_KEYS', () => {
    assertForRandomCharts((pillars) => {
        const { spiritStars } = analysePillars(pillars, 'male');
        expect(spiritStars).toEqual(STAR_KEYS.filter((key) => spiritStars.includes(key)));
    });
});

test('common stars precede the rest', () => {
    assertForRandomCharts((pillars) => {
        const flags = analysePillars(pillars, 'male').starMatches.map(({ isCommon }) => isCommon);
        expect(flags).toEqual([...flags].sort().reverse());
    });
});
