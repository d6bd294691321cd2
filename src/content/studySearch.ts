import { formatPillarHanja, SEXAGENARY_CYCLE } from '@/engine';
import type { GlossaryEntry } from '@/types/glossary';
import { formatPillarReading } from './characters';
import { createSearchText, rankMatch, type SearchText } from './searchText';
import { listTopicEntries, STUDY_TOPICS } from './studyTopics';

type StudyItem = { type: 'term'; entry: GlossaryEntry } | { type: 'dayPillar'; sexagenaryIndex: number };

export type StudyResult = StudyItem & {
    /** Set when an alias matched better than any of the item's own names. */
    matchedAlias?: string;
};

interface IndexedItem {
    item: StudyItem;
    names: { searchText: SearchText; alias?: string }[];
}

/** Puts an alias after the names that match equally well and before those that match less well. */
const ALIAS_PENALTY = 0.5;

function indexItem(item: StudyItem, names: string[], aliases: string[] = []): IndexedItem {
    return {
        item,
        names: [
            ...[...new Set(names)].map((name) => ({ searchText: createSearchText(name) })),
            ...aliases.map((alias) => ({ searchText: createSearchText(alias), alias })),
        ],
    };
}

function buildSearchIndex(): IndexedItem[] {
    const terms = STUDY_TOPICS.flatMap(listTopicEntries).map((entry) => {
        const names = [entry.hanja, ...Object.values(entry.title), ...Object.values(entry.shortTitle ?? {})];
        return indexItem({ type: 'term', entry }, names, entry.aliases);
    });
    const dayPillars = SEXAGENARY_CYCLE.map((pillar, sexagenaryIndex) =>
        indexItem({ type: 'dayPillar', sexagenaryIndex }, [
            `${formatPillarHanja(pillar)}日柱`,
            `${formatPillarReading(pillar, 'ko')}일주`,
            formatPillarReading(pillar, 'en'),
        ]),
    );
    return [...terms, ...dayPillars];
}

function findBestMatch({ item, names }: IndexedItem, query: SearchText): { result: StudyResult; rank: number } | null {
    let bestMatch = null;
    for (const { searchText, alias } of names) {
        const nameRank = rankMatch(searchText, query);
        if (nameRank === null) {
            continue;
        }
        const rank = alias === undefined ? nameRank : nameRank + ALIAS_PENALTY;
        if (bestMatch === null || rank < bestMatch.rank) {
            bestMatch = { result: { ...item, matchedAlias: alias }, rank };
        }
    }
    return bestMatch;
}

let searchIndex: IndexedItem[] | undefined;

/** The glossary entries and day pillars whose names match `query`: best match first, then in study order. */
export function searchStudy(query: string): StudyResult[] {
    searchIndex ??= buildSearchIndex();
    const searchQuery = createSearchText(query);
    return searchIndex
        .flatMap((indexedItem) => findBestMatch(indexedItem, searchQuery) ?? [])
        .sort((first, second) => first.rank - second.rank)
        .map(({ result }) => result);
}
