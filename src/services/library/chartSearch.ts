import { formatCharacter, formatPillar, formatPillarReading } from '@/content/characters';
import { createSearchText, rankMatch } from '@/content/searchText';
import { type Pillar, SEXAGENARY_CYCLE } from '@/engine';
import type { ChartNote } from '@/types/chartNote';
import { normalizeTypedText } from '../chartForm/normalizeTypedText';
import type { BucketList } from '../storage/bucketList';
import type { ChartEntry } from './chartIndex';
import { findMatchingNotes } from './noteIndex';

const EXCERPT_LEAD_LENGTH = 8;

export interface ChartSearch {
    isMatch: (entry: ChartEntry) => boolean;
    /** The matching part of a note, for a chart that matches by nothing else. */
    getNoteExcerpt: (entry: ChartEntry) => string | undefined;
}

/** A whole or partial date with its separators as hyphens; `null` for any other text. */
function parseDateQuery(query: string): string | null {
    const text = normalizeTypedText(query).replace(/[-./, 년월일생]+/g, '-');
    return /^\d[\d-]*$/.test(text) ? text : null;
}

/** One hangul syllable names no pillar, because 정, 신 and 임 are also common surnames. */
function listPillarNames(pillar: Pillar): string[] {
    return [
        formatCharacter('stem', pillar.stem, 'hanja'),
        formatCharacter('branch', pillar.branch, 'hanja'),
        formatPillar(pillar, 'hanja'),
        formatPillar(pillar, 'hangul'),
        formatPillarReading(pillar, 'en').toLowerCase().replace('-', ''),
    ];
}

function cutExcerpt(text: string, lowerCaseQuery: string): string {
    const matchOffset = text.toLowerCase().indexOf(lowerCaseQuery);
    const lead = Array.from(text.slice(0, matchOffset)).slice(-EXCERPT_LEAD_LENGTH).join('');
    const ellipsis = lead.length < matchOffset ? '…' : '';
    return (ellipsis + lead + text.slice(matchOffset)).replace(/\s+/g, ' ');
}

/** Matches `query` as one phrase against the name, the birth date, the day pillar and the notes. */
export function createChartSearch(query: string, noteBuckets: BucketList<ChartNote>): ChartSearch {
    const lowerCaseQuery = query.normalize('NFC').trim().toLowerCase();
    if (lowerCaseQuery === '') {
        return { isMatch: () => true, getNoteExcerpt: () => undefined };
    }

    const nameQuery = createSearchText(query);
    const dateQuery = parseDateQuery(query);
    const dayPillars = SEXAGENARY_CYCLE.filter((pillar) => listPillarNames(pillar).includes(nameQuery.compact));
    const noteByChartId = findMatchingNotes(noteBuckets, lowerCaseQuery);

    function isProfileMatch({ name, dateText, dayPillar }: ChartEntry): boolean {
        return (
            rankMatch(name, nameQuery) !== null ||
            (dateQuery !== null && dateText.includes(dateQuery)) ||
            (dayPillars.length > 0 &&
                dayPillars.some(({ stem, branch }) => stem === dayPillar.stem && branch === dayPillar.branch))
        );
    }

    return {
        isMatch: (entry) => isProfileMatch(entry) || noteByChartId.has(entry.profile.id),
        getNoteExcerpt(entry) {
            const note = noteByChartId.get(entry.profile.id);
            return note && !isProfileMatch(entry) ? cutExcerpt(note.text, lowerCaseQuery) : undefined;
        },
    };
}
