import { createSearchText } from '@/content/searchText';
import type { ChartNote } from '@/types/chartNote';
import type { ChartProfile } from '@/types/chartProfile';
import { type BucketList, hasAnyRecord } from '../storage/bucketList';
import type { Bucket } from '../storage/buckets';
import { type ChartEntry, getChartIndex } from './chartIndex';
import { listChartNotes, searchNotes } from './noteIndex';
import { createSearchTerm, splitSearchTerms } from './searchTerms';

const EXCERPT_LEAD_LENGTH = 10;

interface ChartSearch {
    /** The chart buckets that may hold a match. No other does. */
    candidateBuckets: BucketList<ChartProfile>;
    isMatch: (entry: ChartEntry) => boolean;
    /** The matching part of a note, when a term matches nothing else of the chart. */
    getNoteExcerpt: (entry: ChartEntry) => string | undefined;
}

function createExcerpt(text: string, lowerCaseQuery: string): string {
    const matchOffset = text.toLowerCase().indexOf(lowerCaseQuery);
    const lead = Array.from(text.slice(0, matchOffset)).slice(-EXCERPT_LEAD_LENGTH).join('');
    const isShortened = lead.length < matchOffset;
    // A shortened lead drops its first word, which may be incomplete.
    const prefix = isShortened ? `…${lead.replace(/^\S*\s/, '')}` : lead;
    return (prefix + text.slice(matchOffset)).replace(/\s+/g, ' ');
}

function isPartOfSavedName(query: string, buckets: BucketList<ChartProfile>): boolean {
    const { words } = createSearchText(query);
    return buckets.some((bucket) => getChartIndex(bucket).searchFields.name.words.includes(words));
}

/** A chart matches when each term of `query` is in its name, birth date, day pillar or notes. */
export function createChartSearch(
    query: string,
    chartBuckets: BucketList<ChartProfile>,
    noteBuckets: BucketList<ChartNote>,
): ChartSearch {
    const lowerCaseQuery = query.normalize('NFC').trim().replace(/\s+/g, ' ').toLowerCase();
    const separateTerms = splitSearchTerms(lowerCaseQuery);
    // A name stays one term: split, "Case 2" would also list every case with a 2 in its birth date.
    const isName = separateTerms.length > 1 && isPartOfSavedName(query, chartBuckets);
    const terms = (isName ? [createSearchTerm(lowerCaseQuery)] : separateTerms).map((term) => ({
        ...term,
        noteMatchIds: searchNotes(noteBuckets, term.lowerCaseText),
    }));

    function hasEveryTerm(bucket: Bucket<ChartProfile>): boolean {
        const { searchFields } = getChartIndex(bucket);
        return terms.every((term) => term.isProfileMatch(searchFields) || hasAnyRecord(bucket, term.noteMatchIds));
    }

    function getNoteExcerpt(entry: ChartEntry): string | undefined {
        const noteQuery = terms.find((term) => !term.isProfileMatch(entry))?.lowerCaseText;
        if (noteQuery === undefined) {
            return undefined;
        }
        const note = listChartNotes(noteBuckets, entry.profile.id).find(({ text }) =>
            text.toLowerCase().includes(noteQuery),
        );
        return note && createExcerpt(note.text, noteQuery);
    }

    return {
        candidateBuckets: chartBuckets.filter(hasEveryTerm),
        isMatch: (entry) =>
            terms.every((term) => term.noteMatchIds.has(entry.profile.id) || term.isProfileMatch(entry)),
        getNoteExcerpt,
    };
}
