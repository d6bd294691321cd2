import { findCloseCalls } from '@/engine';

import { createBirth, formatPillars, LOS_ANGELES, MINUTE } from './birthFixtures';

/** Each close call of `cause` as its distance in minutes and its alternative pillars. */
function listCloseCalls(cause, dateTime, overrides = {}) {
    return findCloseCalls(createBirth(dateTime, overrides))
        .filter((closeCall) => closeCall.cause === cause)
        .map(
            ({ distanceMs, alternativePillars }) =>
                `${Math.round(distanceMs / MINUTE)} ${formatPillars(alternativePillars)}`,
        );
}

test.each(['1990-05-15 14:30', '1990-05-15'])('%s has no close call', (dateTime) => {
    expect(findCloseCalls(createBirth(dateTime))).toEqual([]);
});

test.each([
    ['14:49', 'late', []],
    ['14:50', 'late', ['-10 庚午 辛巳 庚辰 甲申']],
    ['15:00', 'late', ['0 庚午 辛巳 庚辰 癸未']],
    ['15:10', 'late', ['10 庚午 辛巳 庚辰 癸未']],
    ['15:11', 'late', []],
    ['14:00', 'late', []],
    ['22:55', 'late', ['-5 庚午 辛巳 辛巳 戊子']],
    ['23:55', 'late', []],
    ['23:55', 'split', ['-5 庚午 辛巳 辛巳 戊子']],
])('hour boundary at %s under %s: %j', (time, ratHourRule, expected) => {
    expect(listCloseCalls('hourBoundary', `1990-05-15 ${time}`, { ratHourRule })).toEqual(expected);
});

test.each([
    ['16:27', []],
    ['16:28', ['-59 甲辰 丙寅 戊戌 庚申']],
    ['17:40', ['13 癸卯 乙丑 戊戌 辛酉']],
    ['18:28', []],
])('%s beside the 입춘 of 17:27: %j', (time, expected) => {
    expect(listCloseCalls('jeol', `2024-02-04 ${time}`)).toEqual(expected);
});

test.each([
    [false, '-32 乙亥 甲申 戊寅 己未'],
    [true, '32 乙亥 甲申 戊寅 庚申'],
])('offers the other true-solar choice when it is %s', (trueSolar, expected) => {
    expect(listCloseCalls('trueSolar', '1995-08-15 15:15', { trueSolar })).toEqual([expected]);
});

test('offers both other rat-hour rules after 23:00', () => {
    expect(listCloseCalls('ratHour', '2025-01-13 23:40')).toEqual(['40 甲辰 丁丑 壬午 庚子', '40 甲辰 丁丑 壬午 壬子']);
});

test.each([
    ['2024-02-04', {}, ['-327 甲辰 丙寅 戊戌']],
    ['2024-03-05', {}, ['37 甲辰 丙寅 戊辰']],
    ['2024-03-05', LOS_ANGELES, []],
    ['2024-03-04', LOS_ANGELES, ['-383 甲辰 丁卯 丁卯']],
])('an unknown hour on %s in %j has the jeol alternatives %j', (date, place, expected) => {
    expect(listCloseCalls('jeolOnDate', date, place)).toEqual(expected);
});

test('names the pillars that would change', () => {
    expect(findCloseCalls(createBirth('2024-02-04'))[0].changedPositions).toEqual(['year', 'month']);
});
