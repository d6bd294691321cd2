import fc from 'fast-check';
import { calculateFourPillars } from 'manseryeok';

import {
    analysePillars,
    computeChart,
    computePillars,
    computePillarsAt,
    explainBirth,
    formatPillarHanja,
} from '@/engine';

import { createBirth, createBirthArbitrary, formatDateTime, formatPillars, SEEDED } from './birthFixtures';

describe('computePillars', () => {
    test('keeps the previous year pillar before 입춘', () => {
        expect(formatPillars(computePillars(createBirth('2000-01-01 12:00')).pillars)).toBe('己卯 丙子 戊午 戊午');
    });

    test.each([
        ['subtracts daylight saving', '1988-07-01 10:30', {}, '1988-07-01 09:30'],
        ['reads a skipped time before the change', '1988-05-08 02:30', {}, '1988-05-08 02:30'],
        ['reads a repeated time as the first', '1988-10-09 02:30', {}, '1988-10-09 01:30'],
        ['reads the second occurrence on request', '1988-10-09 02:30', { secondOccurrence: true }, '1988-10-09 02:30'],
        ['ignores secondOccurrence elsewhere', '1988-10-09 01:59', { secondOccurrence: true }, '1988-10-09 00:59'],
    ])('%s', (_, dateTime, overrides, expected) => {
        expect(formatDateTime(computePillars(createBirth(dateTime, overrides)).correctedDateTime)).toBe(expected);
    });

    test('does not round the longitude correction of −32 min 5.28 s', () => {
        const { correctedDateTime } = computePillars(createBirth('1995-08-15 15:32', { trueSolar: true }));
        expect(correctedDateTime).toMatchObject({ hour: 14, minute: 59, second: 54 });
    });

    test('starts an hour exactly at its boundary', () => {
        const { pillars } = computePillars(createBirth('1995-08-15 15:30', { trueSolar: true, longitude: 127.5 }));
        expect(formatPillarHanja(pillars.hour)).toBe('庚申');
    });

    test('uses noon for the year and month when the hour is unknown', () => {
        expect(formatPillars(computePillars(createBirth('2024-02-04')).pillars)).toBe('癸卯 乙丑 戊戌');
    });

    test('has no corrected time when the hour is unknown', () => {
        expect(computePillars(createBirth('2024-02-04')).correctedDateTime).toBeNull();
    });
});

describe('properties', () => {
    function assertForAllBirths(predicate, arbitrary = createBirthArbitrary()) {
        fc.assert(fc.property(arbitrary, predicate), SEEDED);
    }

    test('true solar time and the rat-hour rule never change year, month or start age', () => {
        assertForAllBirths((birth) => {
            const { pillars, daewoonStartAge } = computePillars({ ...birth, trueSolar: false, ratHourRule: 'late' });
            expect(computePillars(birth)).toMatchObject({
                pillars: { year: pillars.year, month: pillars.month },
                daewoonStartAge,
            });
        });
    });

    test('the two genders run in opposite directions', () => {
        assertForAllBirths((birth) => {
            const { daewoonDirection } = computePillars({ ...birth, gender: 'male' });
            expect(computePillars({ ...birth, gender: 'female' }).daewoonDirection).not.toBe(daewoonDirection);
        });
    });

    test('the start age is 1 to 10', () => {
        assertForAllBirths((birth) => {
            expect([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]).toContain(computePillars(birth).daewoonStartAge);
        });
    });

    test('the pillars at the birth instant are the pillars of the birth', () => {
        assertForAllBirths((birth) => {
            fc.pre(explainBirth(birth).clock.clockChange?.kind !== 'skipped');
            const { birthInstant, pillars, correctedDateTime } = computePillars(birth);
            expect(computePillarsAt(birthInstant, birth)).toMatchObject({ pillars, correctedDateTime });
        });
    });

    test('computeChart contains computePillars and analysePillars', () => {
        const conventions = { twelveStarBasis: 'day', ageCounting: 'korean' } as const;
        for (const birth of fc.sample(createBirthArbitrary(), { ...SEEDED, numRuns: 20 })) {
            const birthPillars = computePillars(birth);
            const analysis = analysePillars(birthPillars.pillars, birth.gender, conventions);
            expect(computeChart(birth, conventions)).toMatchObject({ ...birthPillars, ...analysis });
        }
    });

    // manseryeok does not model Seoul's local mean time, which ended in 1908.
    test('agrees with manseryeok from 1909', () => {
        assertForAllBirths((birth) => {
            const [year, month, day, hour, minute] = `${birth.birthDate}-${birth.birthTime}`.split(/[-:]/).map(Number);
            const { yearHanja, monthHanja, dayHanja, hourHanja } = calculateFourPillars({
                year,
                month,
                day,
                hour,
                minute,
                dayBoundary: { late: 'jasi', early: 'midnight', split: 'splitJasi' }[birth.ratHourRule],
                trueSolarTime: { longitude: birth.longitude, applyEquationOfTime: false, applyHistoricalDst: true },
            });
            const { pillars } = computePillars({ ...birth, trueSolar: true });
            expect(formatPillars(pillars)).toBe(`${yearHanja} ${monthHanja} ${dayHanja} ${hourHanja}`);
        }, createBirthArbitrary(1909));
    });
});
