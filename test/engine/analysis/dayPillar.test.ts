import { analyseDayPillar, computeTangChart, findNobles } from '@/engine/analysis';
import { formatPillarHanja, parsePillarHanja, SEXAGENARY_CYCLE } from '@/engine/sexagenary';

import { formatBranches, parseBranch, parseChart, parseStem } from './support';

test('a day pillar is read without a chart', () => {
    expect(analyseDayPillar(parsePillarHanja('甲子'))).toMatchObject({
        branchTenGod: 'directSeal',
        lifeStage: 'bath',
        napeum: '海中金',
        dayBasisTwelveStar: 'general',
        voidBranches: [...'戌亥'].map(parseBranch),
    });
});

test('each hidden stem has its own life stage on the day branch', () => {
    expect(analyseDayPillar(parsePillarHanja('甲子')).hiddenStems).toEqual([
        { stem: parseStem('壬'), role: 'residual', days: 10, tenGod: 'indirectSeal', lifeStage: 'peak' },
        { stem: parseStem('癸'), role: 'main', days: 20, tenGod: 'directSeal', lifeStage: 'office' },
    ]);
});

test.each([
    ['甲子', ['hangingNeedle', 'flatHead', 'brokenCharacter'], []],
    ['庚寅', ['staff'], ['silentCharacter']],
    ['己酉', ['bentLeg'], ['brokenCharacter', 'silentCharacter']],
])('%s has the character shapes %j and %j', (pillar, stem, branch) => {
    expect(analyseDayPillar(parsePillarHanja(pillar)).shapes).toEqual({ stem, branch });
});

test.each([
    ['cheoneul', '丁亥 癸巳 丁酉 癸卯'],
    ['taegeuk', '甲子 丁卯 戊辰 壬申 己丑 庚寅 癸巳 甲午 丁酉 戊戌 辛亥 己未'],
])('the day pillars that hold their own %s noble are %s', (key, expected) => {
    const pillars = SEXAGENARY_CYCLE.filter((pillar) =>
        analyseDayPillar(pillar).nobles.some((noble) => noble.key === key && noble.positions.includes('day')),
    );
    expect(pillars.map(formatPillarHanja).join(' ')).toBe(expected);
});

test('nobles list their branches and the pillars that hold them', () => {
    expect(findNobles(parseChart('庚午 辛巳 庚辰 癸未'))).toEqual([
        { key: 'cheoneul', branches: [...'丑未'].map(parseBranch), positions: ['hour'] },
        { key: 'taegeuk', branches: [...'寅亥'].map(parseBranch), positions: [] },
    ]);
});

describe('Tang chart', () => {
    test.each([
        [{ year: 1974, month: 7, day: 26 }, '午', '寅申酉卯'],
        [{ year: 1984, month: 1, day: 1 }, '子', '子子子子'],
        [{ year: 2023, month: 2, day: 30 }, '亥', '卯辰酉申'],
    ])('of %j at the %s hour is %s', (lunarDate, hour, expected) => {
        expect(formatBranches(Object.values(computeTangChart(lunarDate, parseBranch(hour))))).toBe(expected);
    });

    test('has no hour star when the hour is unknown', () => {
        expect(computeTangChart({ year: 1974, month: 7, day: 26 }, null).hour).toBeNull();
    });
});
