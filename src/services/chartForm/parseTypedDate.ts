import { normalizeTypedText } from './normalizeTypedText';
import type { ParseResult } from './ParseResult';

export const DATE_SEPARATOR_PATTERN = /[-./, 년월일생]+/g;

const DATE_PATTERNS = [/^(\d{4}) (\d\d?) (\d\d?)$/, /^(\d{4}) ?(\d\d) ?(\d\d)$/];

const MONTH_NAMES = 'january february march april may june july august september october november december'.split(' ');

/** Inputs that have no reading or several. The first match names the error. */
const REJECTED_PATTERNS = [
    ['dateRequired', /^$/],
    ['calendarInDate', /음|양|윤|lunar|solar|leap/],
    ['sixDigitDate', /^\d{6}$/],
    ['sevenDigitDate', /^\d{4} ?\d{3}$/],
    ['twoDigitYear', /^\d\d? \d\d? \d\d?$/],
    ['yearNotFirst', /^\d\d? \d\d? \d{4}$|^(?!19|20)\d{4}(19|20)\d\d$/],
] as const;

export type DateErrorCode = (typeof REJECTED_PATTERNS)[number][0] | 'malformedDate';

/** Rewrites a date with an English month name, in any order, as "year month day". Returns other text unchanged. */
function reorderNamedMonthDate(text: string): string {
    const words = text
        .replace(/(\d)(st|nd|rd|th)\b/, '$1')
        .replace(' of ', ' ')
        .split(' ');
    const month = 1 + MONTH_NAMES.findIndex((name) => words.some((word) => word.length >= 3 && name.startsWith(word)));
    const [year, day] = words
        .filter((word) => /^\d+$/.test(word))
        .sort((first, second) => second.length - first.length);
    return words.length === 3 && month > 0 && day !== undefined ? `${year} ${month} ${day}` : text;
}

/** Parses a typed date to `YYYY-MM-DD`. Whether it exists depends on the calendar, so the engine checks that. */
export function parseTypedDate(text: string): ParseResult<string, DateErrorCode> {
    const spacedText = reorderNamedMonthDate(normalizeTypedText(text).replace(DATE_SEPARATOR_PATTERN, ' ').trim());
    const rejection = REJECTED_PATTERNS.find(([, pattern]) => pattern.test(spacedText));
    if (rejection) {
        return { error: rejection[0] };
    }
    const match = DATE_PATTERNS.map((pattern) => pattern.exec(spacedText)).find(Boolean);
    if (!match) {
        return { error: 'malformedDate' };
    }
    const [, year, month, day] = match;
    return { value: `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}` };
}
