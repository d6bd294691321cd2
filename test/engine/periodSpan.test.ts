import fc from 'fast-check';
import {
    computePillarsAt,
    findAdjacentInstant,
    findPeriodSpan,
    formatPillarHanja,
    getMiddayInstant,
    getMiddleDate,
    PILLAR_POSITIONS,
    RAT_HOUR_RULES,
} from '@/engine';

const SEOUL = { longitude: 126.978, trueSolar: false, ratHourRule: 'late' };
const MINUTE_MS = 60_000;

function parseKoreanTime(dateTime: string) {
    return Date.parse(`${dateTime}+09:00`);
}

function findSpanOfDate(unit, date) {
    return findPeriodSpan(unit, getMiddayInstant(date, SEOUL), SEOUL);
}

test.each([
    ['year', '己卯'],
    ['month', '丙子'],
    ['day', '戊午'],
    ['hour', '戊午'],
])('the %s at noon on 2000-01-01 is %s', (unit, expected) => {
    expect(formatPillarHanja(findSpanOfDate(unit, { year: 2000, month: 1, day: 1 }).pillar)).toBe(expected);
});

test.each([
    [{}, '2000-01-01T23:00'],
    [{ ratHourRule: 'early' }, '2000-01-01T00:00'],
    // Seoul's sun is 32 minutes 5 seconds behind the clock.
    [{ trueSolar: true }, '1999-12-31T23:33'],
])('with settings %j, the day that holds 2000-01-01 23:20 starts at %s', (overrides, expected) => {
    const span = findPeriodSpan('day', parseKoreanTime('2000-01-01T23:20'), { ...SEOUL, ...overrides });

    expect(span.startInstant).toBe(parseKoreanTime(expected));
});

test('a span has the pillar that a chart cast for any minute in it has', () => {
    const minutes = fc.integer({ min: Date.UTC(1920, 0) / MINUTE_MS, max: Date.UTC(2100, 11, 30) / MINUTE_MS });
    const clockSettings = fc.record({
        longitude: fc.integer({ min: 124, max: 132 }),
        trueSolar: fc.boolean(),
        ratHourRule: fc.constantFrom(...RAT_HOUR_RULES),
    });

    fc.assert(
        fc.property(minutes, clockSettings, fc.constantFrom(...PILLAR_POSITIONS), (minute, settings, unit) => {
            const instant = minute * MINUTE_MS;
            expect(findPeriodSpan(unit, instant, settings).pillar).toEqual(
                computePillarsAt(instant, settings).pillars[unit],
            );
        }),
        { seed: 1, numRuns: 500 },
    );
});

test.each([
    ['year', -1, '戊寅'],
    ['month', 1, '丁丑'],
    ['day', -1, '丁巳'],
    ['hour', 1, '己未'],
])('stepping the %s of 2000-01-01 by %i gives %s', (unit, step, expected) => {
    const instant = findAdjacentInstant(findSpanOfDate(unit, { year: 2000, month: 1, day: 1 }), step, SEOUL);

    expect(formatPillarHanja(findPeriodSpan(unit, instant, SEOUL).pillar)).toBe(expected);
});

describe.each(['year', 'month', 'day'])('at the ends of the range, the %s', (unit) => {
    test('of 1900-01-01 has no predecessor', () => {
        expect(findAdjacentInstant(findSpanOfDate(unit, { year: 1900, month: 1, day: 1 }), -1, SEOUL)).toBeNull();
    });

    test('of 2100-12-31 has no successor', () => {
        expect(findAdjacentInstant(findSpanOfDate(unit, { year: 2100, month: 12, day: 31 }), 1, SEOUL)).toBeNull();
    });
});

test('stepping back reaches the year that started in 1899', () => {
    const instant = findAdjacentInstant(findSpanOfDate('year', { year: 1900, month: 6, day: 1 }), -1, SEOUL);

    expect(formatPillarHanja(findPeriodSpan('year', instant, SEOUL).pillar)).toBe('己亥');
});

test('the middle date of the year that started in 1899 is the first supported date', () => {
    const firstDate = { year: 1900, month: 1, day: 1 };

    expect(getMiddleDate(findSpanOfDate('year', firstDate), SEOUL)).toEqual(firstDate);
});

test('a date that the zone skipped, 2011-12-30 in Samoa, gives the next day', () => {
    const apia = { ...SEOUL, timeZone: 'Pacific/Apia', longitude: -171.8, ratHourRule: 'early' };

    const span = findPeriodSpan('day', getMiddayInstant({ year: 2011, month: 12, day: 30 }, apia), apia);

    expect(getMiddleDate(span, apia)).toEqual({ year: 2011, month: 12, day: 31 });
});
