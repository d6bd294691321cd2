import fc from 'fast-check';

import {
    computePillars,
    formatPillarHanja,
    listHourPillarOptions,
    listMonthPillarOptions,
    parsePillarHanja,
} from '@/engine';

import { createBirthArbitrary, SEEDED } from './birthFixtures';

test.each([
    ['甲子', '丙寅'],
    ['庚午', '戊寅'],
    ['丙申', '庚寅'],
    ['壬戌', '壬寅'],
    ['癸亥', '甲寅'],
])('a %s year starts with %s', (year, expected) => {
    expect(formatPillarHanja(listMonthPillarOptions(parsePillarHanja(year))[0])).toBe(expected);
});

test('the 午 month of a 辛 year is 甲午', () => {
    expect(formatPillarHanja(listMonthPillarOptions(parsePillarHanja('辛丑'))[4])).toBe('甲午');
});

test('a 辛酉 day has a 庚子 hour only under the split rule', () => {
    const options = listHourPillarOptions(parsePillarHanja('辛酉'));
    expect(options.filter(({ pillar }) => pillar.branch === 0)).toEqual([
        { pillar: parsePillarHanja('戊子'), splitOnly: false },
        { pillar: parsePillarHanja('庚子'), splitOnly: true },
    ]);
});

test('the month and hour of every birth are among the options', () => {
    const property = fc.property(createBirthArbitrary(), (birth) => {
        const { pillars, correctedDateTime } = computePillars(birth);
        const splitOnly = birth.ratHourRule === 'split' && correctedDateTime.hour === 23;
        expect(listMonthPillarOptions(pillars.year)).toContainEqual(pillars.month);
        expect(listHourPillarOptions(pillars.day)).toContainEqual({ pillar: pillars.hour, splitOnly });
    });
    fc.assert(property, SEEDED);
});
