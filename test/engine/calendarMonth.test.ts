import { formatPillarHanja, getCalendarMonth, getDayPillar, parsePillarHanja } from '@/engine';

import { formatPillars } from './birthFixtures';

function listTermDays(year, month, timeZone?) {
    const days = getCalendarMonth(year, month, timeZone).weeks.flat();
    return days
        .filter(({ solarTerm }) => solarTerm)
        .map(({ date, solarTerm }) => `${date.month}-${date.day} ${solarTerm.id}`);
}

test('fills whole weeks from Sunday', () => {
    const { weeks } = getCalendarMonth(2024, 2);
    expect(weeks.map(([sunday]) => sunday.date.day)).toEqual([28, 4, 11, 18, 25]);
    expect(weeks[4].map(({ inMonth }) => inMonth)).toEqual([true, true, true, true, true, false, false]);
});

test.each([
    [2026, 2, 4],
    [2024, 3, 6],
])('%i-%i has %i weeks', (year, month, weekCount) => {
    expect(getCalendarMonth(year, month).weeks).toHaveLength(weekCount);
});

test('a cell holds the day pillar and the lunar date', () => {
    expect(getCalendarMonth(2024, 2).weeks[1][6]).toEqual({
        date: { year: 2024, month: 2, day: 10 },
        weekday: 6,
        inMonth: true,
        pillar: parsePillarHanja('甲辰'),
        lunarDate: { year: 2024, month: 1, day: 1, leap: false },
        solarTerm: null,
    });
});

test('marks the terms, that of the next month included', () => {
    expect(listTermDays(2024, 3)).toEqual(['3-5 驚蟄', '3-20 春分', '4-4 淸明']);
});

test('puts a term on its date in the given zone', () => {
    expect(listTermDays(2024, 2, 'America/Los_Angeles')).toEqual(['2-4 立春', '2-18 雨水']);
});

test.each([
    [1, '癸卯 甲子', '癸卯 乙丑'],
    [2, '癸卯 乙丑', '甲辰 丙寅'],
    [12, '甲辰 乙亥', '甲辰 丙子'],
])('2024-%i turns from %s to %s', (month, before, after) => {
    const { beforeJeol, afterJeol } = getCalendarMonth(2024, month);
    expect([beforeJeol, afterJeol].map(formatPillars)).toEqual([before, after]);
});

test.each([
    [1900, 1, { year: 1899, month: 12, day: 31 }],
    [2100, 12, { year: 2101, month: 1, day: 1 }],
])('%i-%i has no lunar date for its cell outside the range', (year, month, date) => {
    const days = getCalendarMonth(year, month).weeks.flat();
    expect(days.filter(({ lunarDate }) => lunarDate === null)).toMatchObject([{ date }]);
});

test('refuses a month outside the range', () => {
    expect(() => getCalendarMonth(2101, 1)).toThrow(RangeError);
});

test('2000-01-01 is a 戊午 day', () => {
    expect(formatPillarHanja(getDayPillar({ year: 2000, month: 1, day: 1 }))).toBe('戊午');
});
