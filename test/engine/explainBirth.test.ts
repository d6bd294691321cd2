import { explainBirth } from '@/engine';

import { APIA, createBirth, DAY, formatDateTime, HOUR, NEW_YORK } from './birthFixtures';

function formatTerm({ id, localDateTime }) {
    return `${id} ${formatDateTime(localDateTime)}`;
}

describe('clock', () => {
    test('steps from the clock through daylight saving and longitude', () => {
        expect(explainBirth(createBirth('1957-07-01 10:30', { trueSolar: true, longitude: 129 })).clock).toMatchObject({
            clockDateTime: { hour: 10, minute: 30 },
            daylightSavingMs: HOUR,
            standardDateTime: { hour: 9, minute: 30 },
            meridian: 127.5,
            longitudeCorrectionMs: 360_000,
            correctedDateTime: { hour: 9, minute: 36 },
        });
    });

    test('wraps the meridian of UTC+13 to 165° W', () => {
        expect(explainBirth(createBirth('2023-07-01 12:00', APIA)).clock.meridian).toBe(-165);
    });

    test('is null when the hour is unknown', () => {
        expect(explainBirth(createBirth('1990-05-15')).clock).toBeNull();
    });

    test.each([
        ['1988-05-08 02:00', 'skipped', 'before', {}, 9, 10],
        ['1961-08-10 00:29', 'skipped', 'before', { secondOccurrence: true }, 8.5, 9],
        ['2011-12-30 12:00', 'skipped', 'before', APIA, -10, 14],
        ['1988-10-09 02:59', 'repeated', 'before', {}, 10, 9],
        ['1954-03-20 23:30', 'repeated', 'after', { secondOccurrence: true }, 9, 8.5],
    ])('%s was %s and takes the offset from %s the change', (dateTime, kind, applied, overrides, before, after) => {
        expect(explainBirth(createBirth(dateTime, overrides)).clock.clockChange).toMatchObject({
            kind,
            applied,
            before: { utcOffsetMs: before * HOUR },
            after: { utcOffsetMs: after * HOUR },
        });
    });

    test.each(['1988-05-08 01:59', '1988-05-08 03:00', '1988-10-09 01:59', '1988-10-09 03:00'])(
        '%s occurred once',
        (dateTime) => {
            expect(explainBirth(createBirth(dateTime)).clock.clockChange).toBeNull();
        },
    );
});

describe('pillars', () => {
    test('gives both calendars', () => {
        expect(explainBirth(createBirth('2023-02-01', { calendarType: 'lunarLeap' }))).toMatchObject({
            solarDate: { year: 2023, month: 3, day: 22 },
            lunarDate: { year: 2023, month: 2, day: 1, leap: true },
        });
    });

    test('gives the 입춘 that decides the year on the clock of the birthplace', () => {
        expect(formatTerm(explainBirth(createBirth('2024-01-13 12:00', NEW_YORK)).year.jeol)).toBe(
            '立春 2024-02-04 03:27',
        );
    });

    test('gives the jeol on both sides of the birth', () => {
        const { jeol, nextJeol } = explainBirth(createBirth('1990-05-15 14:30')).month;
        expect([jeol, nextJeol].map(formatTerm)).toEqual(['立夏 1990-05-06 03:35', '芒種 1990-06-06 07:46']);
    });

    test('counts the day from the corrected date', () => {
        expect(explainBirth(createBirth('2000-01-02 00:10', { trueSolar: true })).day).toMatchObject({
            date: { year: 2000, month: 1, day: 1 },
            sexagenaryIndex: 54,
        });
    });

    test.each([
        ['23:00', 'late', 'late', true],
        ['23:59', 'split', 'split', false],
        ['22:59', 'late', null, false],
        ['00:00', 'late', null, false],
    ])('at %s under %s the applied rat-hour rule is %s', (time, ratHourRule, appliedRatHourRule, advancedByRatHour) => {
        expect(explainBirth(createBirth(`2025-01-13 ${time}`, { ratHourRule }))).toMatchObject({
            appliedRatHourRule,
            day: { advancedByRatHour },
        });
    });
});

describe('start age', () => {
    test.each([
        ['male', 'forward', '芒種', 21.72, 7],
        ['female', 'backward', '立夏', 9.455, 3],
    ])('a %s of a 庚 year counts %s to %s', (gender, direction, id, dayCount, startAge) => {
        const { luck } = explainBirth(createBirth('1990-05-15 14:30', { gender }));
        expect(luck).toMatchObject({ isYangYear: true, direction, jeol: { id }, startAge });
        expect(luck.durationMs / DAY).toBeCloseTo(dayCount);
        expect(luck.exactStartAge).toBeCloseTo(dayCount / 3);
    });
});
