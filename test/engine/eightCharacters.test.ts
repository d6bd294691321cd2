import {
    computePillarsAt,
    formatPillarHanja,
    hasSplitOnlyHour,
    listPillars,
    listPillarsOfStem,
    parsePillarHanja,
    parsePillars,
    RAT_HOUR_RULES,
    replaceDayPillar,
    repositionStem,
    replaceYearPillar,
    STEMS,
} from '@/engine';

function formatPillars(pillars) {
    return listPillars(pillars)
        .map(({ pillar }) => formatPillarHanja(pillar))
        .join(' ');
}

test.each([
    ['庚午 壬午 庚辰', '辛未', '辛未 甲午 庚辰'],
    ['甲子 丁丑 庚辰', '乙丑', '乙丑 己丑 庚辰'],
])('giving %s the year %s keeps the month branch: %s', (text, year, expected) => {
    const pillars = replaceYearPillar(parsePillars(text).pillars, parsePillarHanja(year));

    expect(formatPillars(pillars)).toBe(expected);
});

test.each([
    ['庚午 辛巳 庚辰 癸未', '甲子', '庚午 辛巳 甲子 辛未'],
    ['庚午 辛巳 辛酉 戊子', '甲子', '庚午 辛巳 甲子 甲子'],
    ['庚午 辛巳 辛酉 庚子', '甲子', '庚午 辛巳 甲子 丙子'],
    ['庚午 辛巳 庚辰', '甲子', '庚午 辛巳 甲子'],
])('giving %s the day %s keeps the time of day: %s', (text, day, expected) => {
    const pillars = replaceDayPillar(parsePillars(text).pillars, parsePillarHanja(day));

    expect(formatPillars(pillars)).toBe(expected);
});

test.each([
    ['庚子', true],
    ['戊子', false],
    ['', false],
])('the 辛酉 day with the hour "%s" needs the split rule: %s', (hour, expected) => {
    expect(hasSplitOnlyHour(parsePillars(`庚午辛巳辛酉${hour}`).pillars)).toBe(expected);
});

test('a stem pairs with the six branches of its polarity', () => {
    expect(listPillarsOfStem(STEMS.indexOf('辛')).map(formatPillarHanja).join(' ')).toBe(
        '辛丑 辛卯 辛巳 辛未 辛酉 辛亥',
    );
});

test.each([
    ['庚午', '甲', '甲午'],
    ['庚午', '辛', '辛未'],
    ['辛未', '庚', '庚午'],
])('%s with the stem %s becomes %s', (hanja, stem, expected) => {
    expect(formatPillarHanja(repositionStem(parsePillarHanja(hanja), STEMS.indexOf(stem)))).toBe(expected);
});

describe('parsePillars', () => {
    test.each(RAT_HOUR_RULES)('accepts the pillars of real moments under the %s rule', (ratHourRule) => {
        // 101 is coprime to the hours of a day and of a sixty-day cycle.
        const instants = Array.from({ length: 1440 }, (_, index) => Date.UTC(2000, 0, 1, 101 * index));
        const charts = instants.map(
            (instant) => computePillarsAt(instant, { longitude: 127, trueSolar: false, ratHourRule }).pillars,
        );

        expect(charts.map((pillars) => parsePillars(formatPillars(pillars)).pillars)).toEqual(charts);
    });

    test('reads the compatibility form of 辰', () => {
        expect(formatPillars(parsePillars('庚午辛巳庚\uF971').pillars)).toBe('庚午 辛巳 庚辰');
    });

    test.each([
        ['', { code: 'invalidLength' }],
        ['庚午辛巳庚辰癸', { code: 'invalidLength' }],
        ['庚午辛巳甲丑', { code: 'unknownPillar', text: '甲丑' }],
        ['辛未丙午庚辰', { code: 'impossibleMonth', expected: parsePillarHanja('甲午') }],
        ['庚午辛巳辛酉壬子', { code: 'impossibleHour', expected: parsePillarHanja('戊子') }],
    ])('rejects "%s" with %j', (text, expected) => {
        expect(parsePillars(text).error).toMatchObject(expected);
    });
});
