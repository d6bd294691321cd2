import { computePillars, InputError, validateBirth } from '@/engine';

import { createBirth } from './birthFixtures';

const SOLAR_RANGE = { min: '1900-01-01', max: '2100-12-31' };
const LUNAR_RANGE = { min: '1899-12-01', max: '2100-12-01' };

function listErrors(overrides) {
    const errors = validateBirth(createBirth('1990-05-15 14:30', overrides));
    return errors.map(({ field, code, params }) => [field, code, params]);
}

test.each([
    ['solar', '1899-12-31', 'outOfRange', SOLAR_RANGE],
    ['solar', '2101-01-01', 'outOfRange', SOLAR_RANGE],
    ['solar', '1990-13-01', 'invalidMonth', { month: 13 }],
    ['solar', '1900-02-29', 'invalidSolarDay', { year: 1900, month: 2, day: 29, dayCount: 28 }],
    ['solar', '1990-05-00', 'invalidSolarDay', { year: 1990, month: 5, day: 0, dayCount: 31 }],
    ['lunar', '1899-11-29', 'outOfRange', LUNAR_RANGE],
    ['lunar', '2100-12-02', 'outOfRange', LUNAR_RANGE],
    ['lunar', '2101-01-01', 'outOfRange', LUNAR_RANGE],
    ['lunar', '2023-00-01', 'invalidMonth', { month: 0 }],
    ['lunar', '2023-01-30', 'invalidLunarDay', { year: 2023, month: 1, day: 30, dayCount: 29 }],
    ['lunarLeap', '2023-02-30', 'invalidLunarDay', { year: 2023, month: 2, day: 30, dayCount: 29 }],
    ['lunarLeap', '2023-01-01', 'wrongLeapMonth', { year: 2023, month: 1, leapMonth: 2 }],
    ['lunarLeap', '2012-04-01', 'wrongLeapMonth', { year: 2012, month: 4, leapMonth: 3 }],
    ['lunarLeap', '2024-02-01', 'noLeapMonth', { year: 2024, month: 2 }],
])('refuses %s %s as %s', (calendarType, birthDate, code, params) => {
    expect(listErrors({ calendarType, birthDate })).toEqual([['birthDate', code, params]]);
});

test.each([
    ['birthDate', 'malformedDate', ['', '1990-5-15', '1990/05/15', '1990-05-15 ', '199O-05-15', '１９９０-05-15']],
    ['birthTime', 'invalidTime', ['', '24:00', '12:60', '9:30', '12.30', '12:30:00', '-1:30']],
    ['longitude', 'invalidLongitude', [180.001, -181, NaN, Infinity]],
    ['timeZone', 'unknownTimeZone', ['', 'Asia/Busan', 'constructor', '__proto__']],
])('refuses a bad %s as %s', (field, code, values) => {
    for (const value of values) {
        expect(listErrors({ [field]: value })).toEqual([[field, code, { value }]]);
    }
});

test('reports every invalid field', () => {
    const errors = listErrors({ birthDate: '1990-02-30', birthTime: '25:00', longitude: 200 });
    expect(errors.map(([field]) => field)).toEqual(['birthDate', 'birthTime', 'longitude']);
});

test('accepts an unknown hour', () => {
    expect(listErrors({ birthTime: null })).toEqual([]);
});

test.each([RangeError, InputError])('computePillars throws an instance of %p', (errorClass) => {
    expect(() => computePillars(createBirth('1900-02-29 12:00'))).toThrow(errorClass);
});
