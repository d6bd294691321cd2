import { isHolidayRequestDue } from '@/services/holidays/holidayCache';

const NOW = Date.UTC(2027, 1, 10);
const DAY_MS = 86_400_000;

test.each([
    ['never requested', null, null, true],
    ['fetched just under a week ago', NOW - 7 * DAY_MS + 1, null, false],
    ['fetched a week ago', NOW - 7 * DAY_MS, null, true],
    ['failed just under 24 hours ago', null, NOW - DAY_MS + 1, false],
    ['failed 24 hours ago', null, NOW - DAY_MS, true],
    ['stale, with a refresh that just failed', NOW - 30 * DAY_MS, NOW, false],
    ['fetched before the clock was set back', NOW + DAY_MS, null, true],
])('decides whether a request is due: %s', (_description, fetchedAt, failedAt, expected) => {
    expect(isHolidayRequestDue({ holidays: [], fetchedAt, failedAt }, NOW)).toBe(expected);
});
