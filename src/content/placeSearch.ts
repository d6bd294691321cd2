import { listTimeZones } from '@/engine';
import type { Place } from '@/types/place';
import { listPlaces } from './places';
import { createSearchText, rankMatch, type SearchText } from './searchText';

/** Larger than any rank of `rankMatch`, so that a match in a name precedes every match in a region. */
const REGION_RANK_OFFSET = 100;
/** The list names 서울특별시 as 서울, and 수원시 as 수원. */
const CITY_SUFFIX_PATTERN = /(\S{2})(특별자치|특별|광역)?시\s*$/;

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
            names: [name.en, name.ko, abbreviateWords(name.en), abbreviateProvince(name.ko)].map(createPlaceText),
            regions: [`${name.en} ${region.en}`, `${region.ko} ${name.ko}`, abbreviateProvince(region.ko)].map(
                createPlaceText,
            ),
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

function searchIndex<Item>(index: IndexEntry<Item>[], query: string): Item[] {
    const queryText = createPlaceText(query.replace(CITY_SUFFIX_PATTERN, '$1'));
    const getBestRank = (texts: SearchText[]) =>
        Math.min(...texts.map((text) => rankMatch(text, queryText) ?? Infinity));
    return index
        .map(({ item, names, regions }, position) => ({
            item,
            position,
            rank: Math.min(getBestRank(names), getBestRank(regions) + REGION_RANK_OFFSET),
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
