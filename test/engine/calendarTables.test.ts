import KoreanLunarCalendar from 'korean-lunar-calendar';

import { solarTermInstant, toLunar, toSolarDate } from '@/engine';
import { findMonthOrdinal } from '@/engine/calendar/solarTerms';

import { DAY, toCivilDate } from './birthFixtures';

function listDates(lastYear, stepDays) {
    const dates = [];
    for (let timestamp = Date.UTC(1900, 0, 1); timestamp < Date.UTC(lastYear + 1, 0, 1); timestamp += stepDays * DAY) {
        dates.push(toCivilDate(timestamp));
    }
    return dates;
}

describe('solar terms', () => {
    test.each([
        [1899, 0, '1899-01-05T12:17:25.5Z'],
        [1954, 5, '1954-03-21T03:53:22.5Z'],
        [1988, 12, '1988-07-06T21:32:54.1Z'],
        [2024, 2, '2024-02-04T08:27:07.6Z'],
        [2100, 23, '2100-12-21T19:52:51.5Z'],
    ])('%i term %i is within 2 s of DE431', (year, index, expected) => {
        expect(Math.abs(solarTermInstant(year, index) - Date.parse(expected))).toBeLessThanOrEqual(2000);
    });

    test.each([
        [1898, 23],
        [2102, 0],
        [2000, 24],
        [2000, -1],
        [2000.5, 0],
    ])('refuses year %d, index %d', (year, index) => {
        expect(() => solarTermInstant(year, index)).toThrow(RangeError);
    });

    test('the month turns at the exact instant of every jeol', () => {
        for (let year = 1900; year <= 2100; year++) {
            for (let index = 0; index < 24; index += 2) {
                const instant = solarTermInstant(year, index);
                expect(findMonthOrdinal(instant) - findMonthOrdinal(instant - 1)).toBe(1);
            }
        }
    });
});

describe('lunar calendar', () => {
    test.each([
        [2012, 4, 21, 3],
        [2017, 6, 24, 5],
        [2099, 4, 21, 3],
    ])('%i-%i-%i starts the Korean leap month %i', (year, month, day, leapMonth) => {
        expect(toLunar(year, month, day)).toEqual({ year, month: leapMonth, day: 1, leap: true });
    });

    test('agrees with korean-lunar-calendar in every month to 2050', () => {
        const calendar = new KoreanLunarCalendar();
        for (const date of listDates(2050, 29)) {
            calendar.setSolarDate(date.year, date.month, date.day);
            const { year, month, day, intercalation } = calendar.getLunarCalendar();
            expect(toLunar(date.year, date.month, date.day)).toEqual({ year, month, day, leap: intercalation });
        }
    });

    test('every supported day converts to lunar and back', () => {
        const mismatches = listDates(2100, 1).filter((date) => {
            const { year, month, day, leap } = toLunar(date.year, date.month, date.day);
            const text = [year, month, day].map((part) => `${part}`.padStart(2, '0')).join('-');
            const solar = toSolarDate(text, leap ? 'lunarLeap' : 'lunar');
            return solar.year !== date.year || solar.month !== date.month || solar.day !== date.day;
        });
        expect(mismatches).toEqual([]);
    });

    test.each([
        [1899, 12, 31],
        [2101, 1, 1],
        [2023, 2, 29],
        [2023, 1, 1.5],
    ])('toLunar refuses %d-%d-%d', (year, month, day) => {
        expect(() => toLunar(year, month, day)).toThrow(RangeError);
    });
});
