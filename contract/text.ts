import { z } from 'zod';
import type { LengthRange } from './limits';

// Control characters other than tab and line feed, and unpaired surrogates. PostgreSQL stores neither NUL nor those.
const UNSTORABLE_CHARACTER = /[\u0000-\u0008\u000B-\u001F\u007F-\u009F\uD800-\uDFFF]/u;
const VISIBLE_CHARACTER = /[^\s\p{Default_Ignorable_Code_Point}\u2800]/u;

// The limit of Unicode's stream-safe text format (UAX #15). NFKC turns U+FF9E and U+FF9F into combining marks.
// The lookahead skips Latin letters and hangul, because Hermes tests the ranges of \p{M} one by one.
const LONG_COMBINING_SEQUENCE = /(?![ -~가-힣])[\p{M}\uFF9E\uFF9F]{31}/u;

/** The base of every schema that normalizes, because sorting a sequence of combining marks takes quadratic time. */
export const normalizableStringSchema = z.string().superRefine((text, context) => {
    if (LONG_COMBINING_SEQUENCE.test(text)) {
        context.addIssue({
            code: 'invalid_format',
            format: 'text',
            message: 'must have at most 30 consecutive combining marks',
            continue: false,
        });
    }
});

/** Counts the code points of `text` in NFC, which equals PostgreSQL's `char_length` of the stored value. */
export function countCharacters(text: string): number {
    return Array.from(text.normalize('NFC')).length;
}

export function normalizeMultilineText(text: string): string {
    return text
        .normalize('NFC')
        .replace(/\r\n|[\r\v\f\u0085\u2028\u2029]/g, '\n')
        .trim();
}

export function normalizeSingleLineText(text: string): string {
    return normalizeMultilineText(text).replace(/\s+/g, ' ');
}

/**
 * Builds a schema that applies `normalize` and then checks `length`.
 * Its issue codes are `too_small`, `too_big` and `invalid_format`, which forms translate.
 */
export function createTextSchema(length: LengthRange, normalize: (text: string) => string) {
    const message = `must have ${length.min} to ${length.max} characters`;
    return normalizableStringSchema
        .overwrite(normalize)
        .superRefine((text, context) => {
            const characterCount = countCharacters(text);
            if (characterCount < length.min || !VISIBLE_CHARACTER.test(text)) {
                context.addIssue({ code: 'too_small', origin: 'string', minimum: length.min, message });
            } else if (characterCount > length.max) {
                context.addIssue({ code: 'too_big', origin: 'string', maximum: length.max, message });
            } else if (UNSTORABLE_CHARACTER.test(text)) {
                context.addIssue({
                    code: 'invalid_format',
                    format: 'text',
                    message: 'must have no control characters',
                });
            }
        })
        .meta({ minLength: length.min, maxLength: length.max });
}
