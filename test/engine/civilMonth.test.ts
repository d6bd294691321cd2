import { addMonths, isSupportedMonth } from '@/engine';

test.each([
    [{ year: 2026, month: 12 }, 1, { year: 2027, month: 1 }],
    [{ year: 2027, month: 1 }, -1, { year: 2026, month: 12 }],
    [{ year: 1900, month: 1 }, -1, null],
    [{ year: 2100, month: 12 }, 1, null],
])('%j plus %i months is %j', (month, monthCount, expected) => {
    expect(addMonths(month, monthCount)).toEqual(expected);
});

test.each([
    [1899, 12],
    [2101, 1],
    [2027, 0],
    [2027, 13],
    [2027, 1.5],
    [NaN, 1],
])('year %d, month %d is not supported', (year, month) => {
    expect(isSupportedMonth({ year, month })).toBe(false);
});
