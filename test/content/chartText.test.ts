import { formatChartSubtitle } from '@/content/chartSubtitle';
import { describeCloseCall } from '@/content/closeCallText';
import { listMajorItems } from '@/content/luckItems';
import { listTimeRules } from '@/content/timeRules';
import { createTranslator } from '@/content/translator';
import { computeChart, findCloseCalls } from '@/engine';
import { createProfile } from '../support/sampleCharts';

const translator = createTranslator('en');
const t = translator.getFixedT('en', 'chart');
const wording = { t: translator.getFixedT('en', 'concept'), language: 'en', script: 'hanja' };

test.each([
    [{}, 'Male · 1990-05-15 14:30 · Lunar 1990-04-21'],
    [{ calendarType: 'lunar', birthDate: '1990-04-21' }, 'Male · Lunar 1990-04-21 14:30 · Solar 1990-05-15'],
    [
        { calendarType: 'lunarLeap', birthDate: '2023-02-01', birthTime: null, gender: 'female' },
        'Female · Lunar 2023-02-01 (leap) · hour unknown · Solar 2023-03-22',
    ],
])('the subtitle of %j is "%s"', (overrides, expected) => {
    const subtitle = formatChartSubtitle(createProfile(overrides), t);

    expect(subtitle.replaceAll('\u00A0', ' ').replaceAll('\u2011', '-')).toBe(expected);
});

test('the subtitle cannot wrap inside a date', () => {
    expect(formatChartSubtitle(createProfile(), t)).toContain('Lunar\u00A01990\u201104\u201121');
});

describe('time rules', () => {
    function findRuleValue(overrides, name: string) {
        const rules = listTimeRules(createProfile(overrides), wording, t);
        return rules.find(({ label, concept }) => (label ?? concept.key) === name)?.value;
    }

    test.each([
        ['Birthplace', {}, 'Seoul · 126.98° E'],
        ['Birthplace', { timeZone: 'America/Chicago', longitude: -90.5 }, 'America/Chicago · 90.50° W'],
        ['time.standardTime', { birthDate: '1905-01-01' }, 'UTC+8:27:52'],
        ['time.standardTime', { birthDate: '1958-01-01' }, 'UTC+8:30'],
        ['time.daylightSaving', {}, 'Not in force'],
        ['time.daylightSaving', { birthDate: '1988-07-01' }, '−1 h'],
        ['time.trueSolarTime', { trueSolar: true }, '−32 min 5 s'],
        ['time.ratHour', { birthTime: '23:40', ratHourRule: 'early' }, 'Day changes at midnight (applied)'],
        ['time.hourUnknown', { birthTime: null }, 'use noon'],
        ['time.clockChange', { birthDate: '1988-05-08', birthTime: '02:30' }, 'skipped 02:30. It is read as UTC+9:00,'],
        ['time.clockChange', { birthDate: '1988-10-09', birthTime: '02:30' }, 'the first, UTC+10:00.'],
        [
            'time.clockChange',
            { birthDate: '1988-10-09', birthTime: '02:30', secondOccurrence: true },
            'the second, UTC+9:00.',
        ],
        [
            'time.birthAbroad',
            { timeZone: 'Australia/Sydney', longitude: 151.2 },
            'not reversed for the southern hemisphere',
        ],
    ])('%s of %j says "%s"', (name, overrides, expected) => {
        expect(findRuleValue(overrides, name)).toContain(expected);
    });

    test('a birth in Pyongyang is not abroad', () => {
        expect(findRuleValue({ timeZone: 'Asia/Pyongyang', longitude: 125.75 }, 'time.birthAbroad')).toBeUndefined();
    });
});

test.each([
    ['hourBoundary', { birthTime: '14:56' }, '4 min before the 15:00 boundary', ['Before 15:00', 'From 15:00']],
    ['hourBoundary', { birthTime: '15:00' }, 'exactly at the 15:00 boundary', ['From 15:00', 'Before 15:00']],
    ['trueSolar', { birthTime: '15:20' }, '−32 min 5 s', ['True solar time off', 'True solar time on']],
    [
        'trueSolar',
        { birthTime: '15:20', trueSolar: true },
        '−32 min 5 s',
        ['True solar time on', 'True solar time off'],
    ],
    ['ratHour', { birthTime: '23:40' }, 'Schools differ', ['Day changes at 23:00', 'Day changes at midnight']],
    [
        'jeol',
        { birthDate: '2024-02-04', birthTime: '17:40' },
        'after Start of Spring, 2024-02-04 17:27',
        [expect.stringContaining('From 17:27'), expect.stringContaining('Before 17:27')],
    ],
    // 청명 fell at the first 02:33, an hour that the clocks then repeated.
    [
        'jeol',
        { birthDate: '2009-04-05', birthTime: '02:03', timeZone: 'Australia/Sydney', secondOccurrence: true },
        '2009-04-05 01:33',
        [expect.stringContaining('From 01:33'), expect.stringContaining('Before 01:33')],
    ],
])('a %s close call at %j names its cause and both conditions', (cause, overrides, explanation, conditions) => {
    const profile = createProfile(overrides);
    const call = findCloseCalls(profile).find((candidate) => candidate.cause === cause);

    expect(describeCloseCall(call, profile, wording, t)).toMatchObject({
        explanation: expect.stringContaining(explanation),
        conditions,
    });
});

test('the major strip has no early years when the first period starts in the year of birth', () => {
    const profile = createProfile({ birthDate: '1990-06-04' });
    const chart = computeChart(profile, { twelveStarBasis: 'year', ageCounting: 'korean' });

    const items = listMajorItems(chart, t);

    expect(items).toHaveLength(10);
    expect(items[0].description).toBe('From age 1, 1990');
});
