import {
    alignMajorLuck,
    computeChart,
    DEFAULT_CONVENTIONS,
    findLuckAt,
    formatPillarHanja,
    getYearlyLuck,
    listMajorLuckPillars,
    listMonthlyLuck,
    listYearlyLuck,
    listYearsBeforeMajorLuck,
    parsePillarHanja,
    solarTermInstant,
} from '@/engine';

import { createBirth, formatDateTime, formatPillarList } from './birthFixtures';

const KOREAN_AGE = { ...DEFAULT_CONVENTIONS, ageCounting: 'korean' } as const;
// 庚午 year, 辛巳 month; 21.7 days before 망종 and 9.5 days after 입하.
const birth = createBirth('1990-05-15 14:30');
const chart = computeChart(birth);

function formatYear(luck) {
    return `${luck.year} ${formatPillarHanja(luck)} ${luck.age}`;
}

describe('major luck', () => {
    test('steps forward from the month pillar', () => {
        expect(formatPillarList(chart.daewoon)).toBe('壬午 癸未 甲申 乙酉 丙戌 丁亥 戊子 己丑 庚寅 辛卯');
    });

    test('steps backward across the start of the cycle without a date', () => {
        const pillars = { year: parsePillarHanja('甲辰'), month: parsePillarHanja('丙寅') };
        expect(formatPillarList(listMajorLuckPillars(pillars, 'female'))).toBe(
            '乙丑 甲子 癸亥 壬戌 辛酉 庚申 己未 戊午 丁巳 丙辰',
        );
    });

    test('starts a period every ten years from the start age', () => {
        expect([chart.daewoon[0], chart.daewoon[9]]).toMatchObject([
            { index: 0, startAge: 7, startYear: 1997 },
            { index: 9, startAge: 97, startYear: 2087 },
        ]);
    });

    test('starts at the same number a year earlier in Korean age', () => {
        expect(computeChart(birth, KOREAN_AGE).daewoon[0]).toMatchObject({ startAge: 7, startYear: 1996 });
    });

    test('counts from the solar year of a lunar birth', () => {
        const { daewoon } = computeChart(createBirth('1899-12-01 12:00', { calendarType: 'lunar' }));
        expect(daewoon[0]).toMatchObject({ startAge: 8, startYear: 1908 });
    });
});

describe('yearly luck', () => {
    test('lists the ten years of a period', () => {
        expect(formatPillarList(listYearlyLuck(chart, chart.daewoon[2]))).toBe(
            '丁酉 戊戌 己亥 庚子 辛丑 壬寅 癸卯 甲辰 乙巳 丙午',
        );
    });

    test('runs past 2100', () => {
        expect(formatYear(getYearlyLuck(chart, 2104))).toBe('2104 甲子 114');
    });

    test('is one year older in Korean age', () => {
        expect(formatYear(getYearlyLuck(computeChart(birth, KOREAN_AGE), 2024))).toBe('2024 甲辰 35');
    });

    test('lists the years before the first period', () => {
        const years = listYearsBeforeMajorLuck(computeChart({ ...birth, gender: 'female' }));
        expect(years.map(formatYear)).toEqual(['1990 庚午 0', '1991 辛未 1', '1992 壬申 2']);
    });

    test('starts those years at the year pillar of a birth before 입춘', () => {
        const years = listYearsBeforeMajorLuck(computeChart(createBirth('2026-01-05 17:24')));
        expect(years.map(formatYear)).toEqual(['2025 乙巳 0', '2026 丙午 0']);
    });
});

describe('monthly luck', () => {
    test('runs from 丙寅 in a 甲 year', () => {
        expect(formatPillarList(listMonthlyLuck(2024))).toBe(
            '丙寅 丁卯 戊辰 己巳 庚午 辛未 壬申 癸酉 甲戌 乙亥 丙子 丁丑',
        );
    });

    test('starts the last month in the next January', () => {
        expect(formatDateTime(listMonthlyLuck(2024)[11].jeol.localDateTime)).toBe('2025-01-05 11:32');
    });

    test('gives the jeol in local daylight saving time', () => {
        expect(formatDateTime(listMonthlyLuck(2024, 'America/New_York')[3].jeol.localDateTime)).toBe(
            '2024-05-04 20:10',
        );
    });

    test.each([
        [1899, 1],
        [2100, 11],
        [2150, 0],
    ])('%i has %i jeol within the supported range', (year, jeolCount) => {
        expect(listMonthlyLuck(year).filter(({ jeol }) => jeol !== null)).toHaveLength(jeolCount);
    });
});

describe('findLuckAt', () => {
    test.each([
        [-1, '甲申 丙午 辛丑'],
        [0, '乙酉 丁未 壬寅'],
    ])('%i ms from the 입춘 of 2027 is in %s', (offsetMs, expected) => {
        const { major, yearly, monthly } = findLuckAt(chart, solarTermInstant(2027, 2) + offsetMs);
        expect(formatPillarList([major, yearly, monthly])).toBe(expected);
    });

    test.each([
        ['1990-05-14', 'beforeBirth', null],
        ['1997-01-31', 'beforeFirstPeriod', null],
        ['1997-02-10', 'inPeriod', { index: 0 }],
        ['2097-01-31', 'inPeriod', { index: 9 }],
        ['2097-02-10', 'afterLastPeriod', null],
    ])('%s is %s', (date, phase, major) => {
        expect(findLuckAt(chart, Date.parse(date))).toMatchObject({ phase, major });
    });
});

describe('alignMajorLuck', () => {
    test('starts a span wherever either chart changes period', () => {
        const spans = alignMajorLuck(chart.daewoon, computeChart({ ...birth, gender: 'female' }).daewoon);
        expect([...spans.slice(0, 3), spans.at(-1)]).toMatchObject([
            { startYear: 1993, endYear: 1996, first: null, second: { index: 0 } },
            { startYear: 1997, endYear: 2002, first: { index: 0 }, second: { index: 0 } },
            { startYear: 2003, endYear: 2006, first: { index: 0 }, second: { index: 1 } },
            { startYear: 2093, endYear: 2096, first: { index: 9 }, second: null },
        ]);
    });

    test('gives ten spans for periods that start in the same years', () => {
        expect(alignMajorLuck(chart.daewoon, chart.daewoon)).toHaveLength(10);
    });
});
