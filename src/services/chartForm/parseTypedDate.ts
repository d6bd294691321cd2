import { normalizeTypedText } from './normalizeTypedText';
import type { ParseResult } from './ParseResult';

const DATE_PATTERNS = [/^(\d{4}) (\d\d?) (\d\d?)$/, /^(\d{4}) ?(\d\d) ?(\d\d)$/];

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

/** Parses a year-first date to `YYYY-MM-DD`. Whether it exists depends on the calendar, so the engine checks that. */
export function parseTypedDate(text: string): ParseResult<string, DateErrorCode> {
    const spacedText = normalizeTypedText(text)
        .replace(/[-./, 년월일생]+/g, ' ')
        .trim();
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
