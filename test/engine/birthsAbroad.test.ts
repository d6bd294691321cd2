import { computePillars, DEFAULT_LONGITUDE, DEFAULT_TIME_ZONE, explainBirth } from '@/engine';
import places from '@assets/data/places.json';

import { APIA, createBirth, formatDateTime, formatPillars, HOUR, LOS_ANGELES, NEW_YORK } from './birthFixtures';

describe('clock histories', () => {
    test('Los Angeles takes its day and hour from Pacific standard time', () => {
        expect(formatPillars(computePillars(createBirth('1995-07-15 13:30', LOS_ANGELES)).pillars)).toBe(
            '乙亥 癸未 丁未 丙午',
        );
    });

    test('New York passes 입춘 on its own clock', () => {
        expect(formatPillars(computePillars(createBirth('2024-02-04 05:00', NEW_YORK)).pillars)).toBe(
            '甲辰 丙寅 戊戌 乙卯',
        );
    });

    test.each([
        ['Asia/Seoul', '1910-01-01', 8.5, 0],
        ['Asia/Seoul', '1957-07-01', 8.5, 1],
        ['Asia/Pyongyang', '1957-07-01', 9, 0],
        ['Asia/Pyongyang', '2016-07-01', 8.5, 0],
        ['Europe/Dublin', '1970-01-15', 1, 0],
        ['Europe/Dublin', '2020-01-15', 0, 0],
        ['Europe/Dublin', '2020-07-15', 0, 1],
        ['Africa/Casablanca', '2019-01-15', 0, 1],
        ['Africa/Casablanca', '2020-05-01', 0, 0],
        ['Africa/Windhoek', '2010-01-15', 1, 1],
        ['Africa/Windhoek', '2020-01-15', 2, 0],
        ['Europe/London', '1944-07-01', 0, 2],
        ['Europe/Oslo', '1960-07-01', 1, 1],
        ['Europe/Berlin', '1960-07-01', 1, 0],
        ['Australia/Lord_Howe', '2020-01-15', 10.5, 0.5],
        ['America/New_York', '2100-07-01', -5, 1],
        ['Asia/Calcutta', '2000-01-01', 5.5, 0],
    ])('%s on %s has standard offset %d h and saving %d h', (timeZone, date, standardHours, savingHours) => {
        expect(explainBirth(createBirth(`${date} 12:00`, { timeZone })).clock).toMatchObject({
            standardOffsetMs: standardHours * HOUR,
            daylightSavingMs: savingHours * HOUR,
        });
    });

    test('true solar time keeps the date in Samoa, 6.75° west of its meridian', () => {
        const { correctedDateTime } = computePillars(createBirth('2023-07-01 12:00', { ...APIA, trueSolar: true }));
        expect(formatDateTime(correctedDateTime)).toBe('2023-07-01 11:33');
    });

    test('the southern hemisphere has the same month pillar', () => {
        const { pillars } = computePillars(createBirth('1995-07-15 12:00', { timeZone: 'Australia/Sydney' }));
        expect(formatPillars(pillars)).toBe('乙亥 癸未 丁未 丙午');
    });
});

describe('places', () => {
    test('the first is the default birthplace', () => {
        expect(places[0]).toMatchObject({ longitude: DEFAULT_LONGITUDE, timeZone: DEFAULT_TIME_ZONE });
    });

    test('at least 220 are outside Korea', () => {
        expect(places.filter(({ countryCode }) => !['KR', 'KP'].includes(countryCode)).length).toBeGreaterThanOrEqual(
            220,
        );
    });

    test('ids are unique', () => {
        expect(new Set(places.map(({ id }) => id)).size).toBe(places.length);
    });

    test('each is named in both languages', () => {
        for (const { en, ko } of places.flatMap(({ name, region }) => [name, region])) {
            expect(en).toMatch(/^[A-Z]/);
            expect(ko).toMatch(/^[가-힣]/);
        }
    });

    test('each lies within 90 minutes of the meridian of its zone', () => {
        const outliers = places.filter(({ longitude, timeZone }) => {
            const { clock } = explainBirth(createBirth('2020-01-15 12:00', { longitude, timeZone }));
            return Math.abs(clock.longitudeCorrectionMs) > 1.5 * HOUR;
        });
        expect(outliers).toEqual([]);
    });
});
