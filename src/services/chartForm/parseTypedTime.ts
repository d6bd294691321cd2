import { formatTime } from '@/content/dateFormat';
import { normalizeTypedText } from './normalizeTypedText';
import type { ParseResult } from './ParseResult';

export type TimeErrorCode =
    'timeRequired' | 'malformedTime' | 'incompleteMinutes' | 'invalidTime' | 'pastMidnight' | 'dayPeriodMismatch';

/** The inclusive range of hours, on a 24-hour clock, that each word can describe. */
const DAY_PERIOD_HOURS: Record<string, [min: number, max: number]> = {
    am: [0, 11],
    pm: [12, 23],
    오전: [0, 11],
    오후: [12, 23],
    새벽: [0, 7],
    아침: [4, 11],
    낮: [9, 17],
    저녁: [16, 24],
    // 밤 1시 is 25:00 of the evening before, so its date is ambiguous in the same way as that of 24:00.
    밤: [18, 29],
};
const DAY_PERIOD_PATTERN = new RegExp(Object.keys(DAY_PERIOD_HOURS).join('|'));

const CLOCK_PATTERNS = [
    /^(\d\d?)(\d\d)$/,
    /^(\d\d?) ?[-:;., ] ?(\d\d)(?::[0-5]\d)?$/,
    /^(\d\d?) ?시(?: ?(\d\d?) ?분?)?$/,
];
const HOUR_ONLY_PATTERN = /^(\d\d?)$/;
const INCOMPLETE_MINUTES_PATTERN = /^\d\d?( ?[-:;., ] ?\d?)?$/;

function findHourInDayPeriod(hour: number, dayPeriod: string): number | undefined {
    const [min, max] = DAY_PERIOD_HOURS[dayPeriod];
    const candidates = hour <= 12 ? [0, 12, 24].map((offset) => offset + (hour % 12)) : [hour];
    return candidates.find((candidate) => candidate >= min && candidate <= max);
}

/** Parses a time to `HH:mm`. Without a word such as "pm" or "오후", the hour is on a 24-hour clock. */
export function parseTypedTime(text: string): ParseResult<string, TimeErrorCode> {
    const normalizedText = normalizeTypedText(text)
        .replace(/([ap])\.? ?m\.?/, '$1m')
        .replace(/시 ?반/, '시 30분');
    if (normalizedText === '') {
        return { error: 'timeRequired' };
    }

    const dayPeriod = DAY_PERIOD_PATTERN.exec(normalizedText)?.[0];
    const clockText = normalizedText.replace(DAY_PERIOD_PATTERN, ' ').trim();
    const patterns = dayPeriod ? [...CLOCK_PATTERNS, HOUR_ONLY_PATTERN] : CLOCK_PATTERNS;
    const match = patterns.map((pattern) => pattern.exec(clockText)).find(Boolean);
    if (!match) {
        return { error: INCOMPLETE_MINUTES_PATTERN.test(clockText) ? 'incompleteMinutes' : 'malformedTime' };
    }

    const hour = dayPeriod ? findHourInDayPeriod(Number(match[1]), dayPeriod) : Number(match[1]);
    const minute = Number(match[2] ?? 0);
    if (hour === undefined) {
        return { error: 'dayPeriodMismatch' };
    }
    if (minute > 59 || Number(match[1]) > 24) {
        return { error: 'invalidTime' };
    }
    return hour >= 24 ? { error: 'pastMidnight' } : { value: formatTime({ hour, minute }) };
}
