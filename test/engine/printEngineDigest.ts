// Run as a child process by deviceTimeZone.test.ts, because Jest cannot change the zone of its own process.
import { createHash } from 'node:crypto';

import fc from 'fast-check';

import { computeChart, explainBirth, findCloseCalls, getCalendarMonth, listHourlyLuck } from '@/engine';

import { createBirth, createBirthArbitrary, SEEDED } from './birthFixtures';

const births = [
    // Clock times that Los Angeles, Apia and Seoul skipped.
    ...['2024-03-10 02:30', '2011-12-30 12:00', '1988-05-08 02:30'].map((dateTime) => createBirth(dateTime)),
    createBirth('1986-06-11 12:00', { calendarType: 'lunar' }),
    ...fc.sample(createBirthArbitrary(), { ...SEEDED, numRuns: 200 }),
];
const results = births.map((birth) => {
    const chart = computeChart(birth);
    const date = chart.solarBirthDate;
    return [
        chart,
        explainBirth(birth),
        findCloseCalls(birth),
        getCalendarMonth(date.year, date.month),
        listHourlyLuck(date, birth),
    ];
});

console.log(
    JSON.stringify({
        deviceOffsetHours: -new Date('2024-01-15').getTimezoneOffset() / 60,
        digest: createHash('sha256').update(JSON.stringify(results)).digest('hex'),
    }),
);
