const DASH_VARIANTS = /[\u2010-\u2015\u2212]/g;
// Zero-width and direction marks, which come along with text copied from other apps.
const INVISIBLE_MARKS = /[\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g;

/** Maps full-width digits, typographic dashes and unusual spaces to ASCII, in lower case. */
export function normalizeTypedText(text: string): string {
    return text
        .normalize('NFKC')
        .replace(INVISIBLE_MARKS, '')
        .replace(DASH_VARIANTS, '-')
        .replace(/\s+/g, ' ')
        .trim()
        .toLowerCase();
}
