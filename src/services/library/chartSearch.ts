import { createSearchText } from '@/content/searchText';
import type { ChartNote } from '@/types/chartNote';
import type { ChartProfile } from '@/types/chartProfile';
import type { BucketList } from '../storage/bucketList';
import { type ChartEntry, getChartIndex } from './chartIndex';
import { getNoteEntriesByChart } from './noteIndex';
import { createSearchTerm, type SearchTerm, splitSearchTerms } from './searchTerms';

const EXCERPT_LEAD_LENGTH = 10;

interface ChartSearch {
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
    return buckets.some((bucket) =>
        getChartIndex(bucket).entries.recent.some(({ name }) => name.words.includes(words)),
    );
}

/** A chart matches when each term of `query` is in its name, birth date, day pillar or notes. */
export function createChartSearch(
    query: string,
    chartBuckets: BucketList<ChartProfile>,
    noteBuckets: BucketList<ChartNote>,
): ChartSearch {
    const lowerCaseQuery = query.normalize('NFC').trim().toLowerCase();
    const separateTerms = splitSearchTerms(lowerCaseQuery);
    // A name stays one term: split, "Case 2" would also list every case with a 2 in its birth date.
    const isName = separateTerms.length > 1 && isPartOfSavedName(query, chartBuckets);
    const terms = isName ? [createSearchTerm(lowerCaseQuery)] : separateTerms;

    function findNote({ profile }: ChartEntry, term: SearchTerm): ChartNote | undefined {
        const noteEntries = getNoteEntriesByChart(noteBuckets).get(profile.id);
        return noteEntries?.find(({ lowerCaseText }) => lowerCaseText.includes(term.lowerCaseText))?.note;
    }

    return {
        isMatch: (entry) => terms.every((term) => term.isProfileMatch(entry) || findNote(entry, term) !== undefined),
        getNoteExcerpt(entry) {
            const noteTerm = terms.find((term) => !term.isProfileMatch(entry));
            const note = noteTerm && findNote(entry, noteTerm);
            return noteTerm && note && createExcerpt(note.text, noteTerm.lowerCaseText);
        },
    };
}
