import { disassemble, getChoseong } from 'es-hangul';

const DIACRITIC_PATTERN = /[\u0300-\u036F]/g;
const SEPARATOR_PATTERN = /[\s·,()-]+/;
const CONSONANTS_ONLY_PATTERN = /^[ㄱ-ㅎ]+$/;

/** Lower is better. */
const MatchRank = { exact: 0, prefix: 1, wordPrefix: 2, halfTypedPrefix: 3, substring: 4, halfTypedSubstring: 5 };

/** A text or a query in the forms that `rankMatch` compares. Create it once for each text, not for each keystroke. */
export interface SearchText {
    /** Lower case, without diacritics, with one space before each word. */
    words: string;
    /** `words` without spaces. */
    compact: string;
    /** `compact` with each hangul syllable split into the keys that type it. */
    jamo: string;
    /** `compact` with each hangul syllable reduced to its initial consonant. */
    initials: string;
}

export function createSearchText(text: string): SearchText {
    // Normalizing also unifies the compatibility hanja that Korean keyboards produce.
    const normalized = text.normalize('NFD').replace(DIACRITIC_PATTERN, '').normalize('NFC');
    const wordList = normalized.toLowerCase().replace(/['’]/g, '').split(SEPARATOR_PATTERN).filter(Boolean);
    const compact = wordList.join('');
    return {
        words: ` ${wordList.join(' ')}`,
        compact,
        jamo: disassemble(compact),
        initials: getChoseong(compact, { keepNonHangul: true }),
    };
}

/** One text that `rankMatch` matches whenever it matches any of `texts`. */
export function joinSearchTexts(texts: SearchText[]): SearchText {
    const joinForm = (form: keyof SearchText) => texts.map((text) => text[form]).join('\n');
    return {
        words: joinForm('words'),
        compact: joinForm('compact'),
        jamo: joinForm('jamo'),
        initials: joinForm('initials'),
    };
}

function rankByPosition(text: string, query: string): number | null {
    if (text.startsWith(query)) {
        return text === query ? MatchRank.exact : MatchRank.prefix;
    }
    return text.includes(query) ? MatchRank.substring : null;
}

/**
 * How well `query` matches `text`, where 0 is best, or `null` when it does not match. An empty query matches all.
 * Matches initial consonants (ㅊㅇ) and a last syllable that is still being typed (천읅 on the way to 천을귀인).
 */
export function rankMatch(text: SearchText, query: SearchText): number | null {
    if (CONSONANTS_ONLY_PATTERN.test(query.jamo)) {
        return rankByPosition(text.initials, query.jamo);
    }
    if (!text.jamo.includes(query.jamo)) {
        return null;
    }
    if (text.compact.startsWith(query.compact)) {
        return rankByPosition(text.compact, query.compact);
    }
    if (text.words.includes(query.words)) {
        return MatchRank.wordPrefix;
    }
    if (text.jamo.startsWith(query.jamo)) {
        return MatchRank.halfTypedPrefix;
    }
    return rankByPosition(text.compact, query.compact) ?? MatchRank.halfTypedSubstring;
}
