import {
    computePillars,
    formatPillarHanja,
    getDayPillar,
    listHourlyLuck,
    RAT_HOUR_RULES,
    toLocalDateTime,
} from '@/engine';

import {
    APIA,
    createBirth,
    formatDateTime,
    formatPillarList,
    HOUR,
    MINUTE,
    NEW_YORK,
    toCivilDate,
} from './birthFixtures';

function listSlots(date, overrides = {}) {
    return listHourlyLuck(toCivilDate(Date.parse(date)), createBirth(date, overrides));
}

function formatSlot(slot) {
    return `${formatPillarHanja(slot)} ${formatDateTime(slot.start)} to ${formatDateTime(slot.end)}`;
}

/** The pillars of a birth entered as the wall clock of `instant`. */
function computePillarsOfWallClock(instant, overrides) {
    const birth = createBirth(formatDateTime(toLocalDateTime(instant, overrides.timeZone)), overrides);
    return computePillars({ ...birth, secondOccurrence: computePillars(birth).birthInstant !== instant }).pillars;
}

test('a 壬 day has twelve hours from 庚子 under the late rule', () => {
    expect(formatPillarList(listSlots('2025-01-13'))).toBe(
        '庚子 辛丑 壬寅 癸卯 甲辰 乙巳 丙午 丁未 戊申 己酉 庚戌 辛亥',
    );
});

test.each([
    ['2025-01-13', {}, '庚子 2025-01-12 23:00 to 2025-01-13 01:00'],
    ['2025-01-13', { trueSolar: true }, '庚子 2025-01-12 23:33 to 2025-01-13 01:33'],
    ['2025-01-13', { ratHourRule: 'split' }, '庚子 2025-01-13 00:00 to 2025-01-13 01:00'],
    ['1988-07-01', {}, '庚子 1988-07-01 00:00 to 1988-07-01 02:00'],
])('%s with %j starts with %s', (date, overrides, expected) => {
    expect(formatSlot(listSlots(date, overrides)[0])).toBe(expected);
});

test.each([
    ['late', []],
    ['early', ['庚子 2025-01-13 23:00 to 2025-01-14 00:00']],
    ['split', ['壬子 2025-01-13 23:00 to 2025-01-14 00:00']],
])('the late-night slot under %s is %j', (ratHourRule, expected) => {
    const slots = listSlots('2025-01-13', { ratHourRule });
    expect(slots.filter(({ lateNight }) => lateNight).map(formatSlot)).toEqual(expected);
});

test('marks a slot that starts at the second occurrence of a clock time', () => {
    const slots = listSlots('2024-11-03', NEW_YORK).filter((slot) => slot.startsAtSecondOccurrence);
    expect(slots.map(formatSlot)).toEqual(['己丑 2024-11-03 01:00 to 2024-11-03 03:00']);
});

test('the day that Samoa skipped has no hours', () => {
    expect(listSlots('2011-12-30', APIA)).toEqual([]);
});

describe.each([
    ['an ordinary day', '2025-01-13', {}],
    ['local mean time', '1905-06-01', { longitude: 129.075 }],
    ['a skipped hour', '1988-05-08', {}],
    ['a skipped midnight', '1957-05-05', {}],
    ['a repeated 23:00', '1957-09-21', {}],
    ['a change of meridian', '1961-08-10', {}],
    ['a repeated hour abroad', '2024-11-03', NEW_YORK],
    [
        'a standard time set back across an hour boundary',
        '1945-09-11',
        { timeZone: 'Asia/Singapore', longitude: 103.85 },
    ],
    ['the date line', '2023-07-01', APIA],
])('every minute agrees with computePillars: %s', (_, date, place) => {
    const settings = RAT_HOUR_RULES.flatMap((ratHourRule) =>
        [false, true].map((trueSolar) => ({ ratHourRule, trueSolar })),
    );

    test.each(settings)('%j', (choices) => {
        const overrides = { ...place, ...choices };
        const slots = listSlots(date, overrides);
        const dayPillar = getDayPillar(toCivilDate(Date.parse(date)));
        const actual = [];
        const expected = [];
        for (let instant = slots[0].startInstant - HOUR; instant < slots.at(-1).endInstant + HOUR; instant += MINUTE) {
            const slot = slots.find(({ startInstant, endInstant }) => startInstant <= instant && instant < endInstant);
            const { day, hour } = computePillarsOfWallClock(instant, overrides);
            actual.push(slot ? formatPillarHanja(slot) : null);
            expected.push(day === dayPillar ? formatPillarHanja(hour) : null);
        }
        expect(actual).toEqual(expected);
    });
});
