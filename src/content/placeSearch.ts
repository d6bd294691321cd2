import { weakMapMemoize } from '@reduxjs/toolkit';
import { listTimeZones } from '@/engine';
import type { Place } from '@/types/place';
import { listPlaces } from './places';
import { createSearchText, rankMatch, type SearchText } from './searchText';

/** Larger than any rank of `rankMatch`, so that a match in a name precedes every match in a region. */
const REGION_RANK_OFFSET = 100;
/** A match of the whole query precedes every match of its separate words. */
const WORD_RANK_OFFSET = 2 * REGION_RANK_OFFSET;
/** The official names of three provinces, and the names that the list uses. */
const LISTED_PROVINCE_NAMES: Record<string, string> = {
    강원특별자치도: '강원도',
    전북특별자치도: '전라북도',
    제주특별자치도: '제주',
    제주도: '제주',
};
const OFFICIAL_PROVINCE_PATTERN = new RegExp(Object.keys(LISTED_PROVINCE_NAMES).join('|'));
/** The list names 서울특별시 as 서울, 수원시 as 수원 and 울릉군 as 울릉. */
const CITY_SUFFIX_PATTERN = /(\S{2})(특별자치시|특별시|광역시|직할시|시|군)(?=\s|$)/;

export interface TimeZoneOption {
    timeZone: string;
    /** The presets in this zone. */
    places: Place[];
}

interface IndexEntry<Item> {
    item: Item;
    names: SearchText[];
    regions: SearchText[];
}

let placeIndex: IndexEntry<Place>[] | undefined;
let timeZoneIndex: IndexEntry<TimeZoneOption>[] | undefined;

function createPlaceText(text: string): SearchText {
    return createSearchText(text.replace(/[./_]/g, ' '));
}

/** Memoised, because many places share a region. */
const getDistinctTexts = weakMapMemoize((...texts: string[]) => [...new Set(texts)].map(createPlaceText));

/** 경상북도 → 경북 */
function abbreviateProvince(name: string): string {
    return name.replace(/^(.).([남북])도$/, '$1$2');
}

/** Los Angeles → LA */
function abbreviateWords(name: string): string {
    return name.includes(' ') ? name.replace(/[^A-Z]/g, '') : name;
}

function getPlaceIndex(): IndexEntry<Place>[] {
    placeIndex ??= listPlaces().map((place) => {
        const { name, region } = place;
        return {
            item: place,
            names: getDistinctTexts(name.en, name.ko, abbreviateWords(name.en), abbreviateProvince(name.ko)),
            regions: getDistinctTexts(region.en, region.ko, abbreviateProvince(region.ko)),
        };
    });
    return placeIndex;
}

function getTimeZoneIndex(): IndexEntry<TimeZoneOption>[] {
    timeZoneIndex ??= [...new Set([...listPlaces().map((place) => place.timeZone), ...listTimeZones()])].map(
        (timeZone) => {
            const entries = getPlaceIndex().filter(({ item }) => item.timeZone === timeZone);
            return {
                item: { timeZone, places: entries.map(({ item }) => item) },
                names: [createPlaceText(timeZone), ...entries.flatMap(({ names }) => names)],
                regions: entries.flatMap(({ regions }) => regions),
            };
        },
    );
    return timeZoneIndex;
}

function rankEntry({ names, regions }: IndexEntry<unknown>, query: SearchText): number {
    const getBestRank = (texts: SearchText[]) => Math.min(...texts.map((text) => rankMatch(text, query) ?? Infinity));
    return Math.min(getBestRank(names), getBestRank(regions) + REGION_RANK_OFFSET);
}

/** Matches `query` as a whole, or else word by word, as in "Paris, France" and "경북 포항". */
function searchIndex<Item>(index: IndexEntry<Item>[], query: string): Item[] {
    const listedQuery = query
        .normalize('NFC')
        .replace(OFFICIAL_PROVINCE_PATTERN, (name) => LISTED_PROVINCE_NAMES[name])
        .replace(CITY_SUFFIX_PATTERN, '$1');
    const phrase = createPlaceText(listedQuery);
    const words = phrase.words.trim().split(' ').map(createPlaceText);
    const rankByWords = (entry: IndexEntry<Item>) =>
        words.reduce((sum, word) => sum + rankEntry(entry, word), WORD_RANK_OFFSET);
    return index
        .map((entry, position) => ({
            item: entry.item,
            position,
            rank: Math.min(rankEntry(entry, phrase), rankByWords(entry)),
        }))
        .filter(({ rank }) => rank < Infinity)
        .sort((first, second) => first.rank - second.rank || first.position - second.position)
        .map(({ item }) => item);
}

/** Matches a place's name or region in either language, best match first. */
export function searchPlaces(query: string): Place[] {
    // Opening the list must not wait for the index.
    return query === '' ? listPlaces() : searchIndex(getPlaceIndex(), query);
}

/** Matches a zone's own name and the names and regions of its places. */
export function searchTimeZones(query: string): TimeZoneOption[] {
    return searchIndex(getTimeZoneIndex(), query);
}
