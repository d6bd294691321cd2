import { weakMapMemoize } from '@reduxjs/toolkit';
import { formatCharacter, formatPillar, formatPillarReading } from '@/content/characters';
import { createSearchText, rankMatch } from '@/content/searchText';
import { formatPillarHanja, type Pillar, SEXAGENARY_CYCLE } from '@/engine';
import { normalizeTypedText } from '../chartForm/normalizeTypedText';
import { DATE_SEPARATOR_PATTERN } from '../chartForm/parseTypedDate';
import type { SearchFields } from './chartIndex';

/** A date typed with spaces ("1990년 5월", "1990. 5. 15."), or else one word. */
const TERM_PATTERN = /\d{2,4}(?:[-./,년월 ]+\d\d?){1,2}[-./월일생]*(?=\s|$)|\S+/g;

export interface SearchTerm {
    lowerCaseText: string;
    /** Matches the name, the birth date or the day pillar. */
    isProfileMatch: (fields: SearchFields) => boolean;
}

/** A whole or partial date with its separators as hyphens; `null` for any other text. */
function parseDateTerm(text: string): string | null {
    const dateText = normalizeTypedText(text).replace(DATE_SEPARATOR_PATTERN, '-');
    return /^\d[\d-]*$/.test(dateText) ? dateText : null;
}

/** One hangul syllable names no pillar, because 정, 신 and 임 are also common surnames. */
const listPillarNames = weakMapMemoize((pillar: Pillar) => [
    formatCharacter('stem', pillar.stem, 'hanja'),
    formatCharacter('branch', pillar.branch, 'hanja'),
    formatPillar(pillar, 'hanja'),
    formatPillar(pillar, 'hangul'),
    `${formatPillar(pillar, 'hangul')}일주`,
    formatPillarReading(pillar, 'en').toLowerCase().replace('-', ''),
]);

export function createSearchTerm(lowerCaseText: string): SearchTerm {
    const nameQuery = createSearchText(lowerCaseText);
    const dateQuery = parseDateTerm(lowerCaseText);
    const pillarQueries = SEXAGENARY_CYCLE.filter((pillar) => listPillarNames(pillar).includes(nameQuery.compact)).map(
        formatPillarHanja,
    );

    function isProfileMatch({ name, dateText, dayPillarHanja }: SearchFields): boolean {
        return (
            rankMatch(name, nameQuery) !== null ||
            (dateQuery !== null && dateText.includes(dateQuery)) ||
            pillarQueries.some((pillarQuery) => dayPillarHanja.includes(pillarQuery))
        );
    }

    return { lowerCaseText, isProfileMatch };
}

export function splitSearchTerms(lowerCaseQuery: string): SearchTerm[] {
    return (lowerCaseQuery.match(TERM_PATTERN) ?? []).map(createSearchTerm);
}
