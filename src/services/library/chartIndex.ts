// Every index is memoised on its immutable bucket, so a save rebuilds the index of one bucket.

import { weakMapMemoize } from '@reduxjs/toolkit';
import { formatDate } from '@/content/dateFormat';
import { createSearchText, joinSearchTexts, type SearchText } from '@/content/searchText';
import { computePillars, formatPillarHanja, type Pillar, toSolarDate } from '@/engine';
import type { ChartProfile } from '@/types/chartProfile';
import type { BucketList } from '../storage/bucketList';
import type { Bucket } from '../storage/buckets';

/** What a query is matched against: the texts of one chart, or the joined texts of a bucket. */
export interface SearchFields {
    name: SearchText;
    /** The birth date as entered and as a solar date, each as `1990-05-15`, `1990-5-15` and `19900515`. */
    dateText: string;
    dayPillarHanja: string;
}

export interface ChartEntry extends SearchFields {
    profile: ChartProfile;
    dayPillar: Pillar;
    sortKeys: { name: string; birth: number };
}

/** Code unit order. For composed hangul it equals dictionary order, without the cost of `localeCompare`. */
export function compareKeys<Key extends string | number>(first: Key, second: Key): number {
    return Number(first > second) - Number(first < second);
}

/** Each form ends in a separator, as a typed `1990. 5. 15.` does. */
function listDateForms(date: string): string {
    return `${date}- ${date.replace(/-0/g, '-')}- ${date.replace(/-/g, '')}-`;
}

const getChartEntry = weakMapMemoize((profile: ChartProfile): ChartEntry => {
    const { birthDate, calendarType } = profile;
    const { pillars, birthInstant } = computePillars(profile);
    const name = createSearchText(profile.name);
    const dates =
        calendarType === 'solar' ? [birthDate] : [birthDate, formatDate(toSolarDate(birthDate, calendarType))];
    return {
        profile,
        dayPillar: pillars.day,
        name,
        dateText: dates.map(listDateForms).join(' '),
        dayPillarHanja: formatPillarHanja(pillars.day),
        // Padding sorts "Case 2" before "Case 10".
        sortKeys: { name: name.words.replace(/\d+/g, (digits) => digits.padStart(8, '0')), birth: birthInstant },
    };
});

function joinSearchFields(entries: ChartEntry[]): SearchFields {
    return {
        name: joinSearchTexts(entries.map((entry) => entry.name)),
        dateText: entries.map((entry) => entry.dateText).join(' '),
        dayPillarHanja: entries.map((entry) => entry.dayPillarHanja).join(' '),
    };
}

export const getChartIndex = weakMapMemoize((bucket: Bucket<ChartProfile>) => {
    const profiles = [...bucket.records.values()].reverse();
    const recent = profiles.map((profile) => getChartEntry(profile));
    const sortBy = (key: keyof ChartEntry['sortKeys']) =>
        [...recent].sort((first, second) => compareKeys(first.sortKeys[key], second.sortKeys[key]));
    return {
        entries: { recent, name: sortBy('name'), birth: sortBy('birth') },
        searchFields: joinSearchFields(recent),
        groups: [...new Set(profiles.flatMap((profile) => profile.group ?? []))],
        hasFavourite: profiles.some((profile) => profile.favourite),
    };
});

export function listGroups(buckets: BucketList<ChartProfile>): string[] {
    const groups = new Set(buckets.flatMap((bucket) => getChartIndex(bucket).groups));
    return [...groups].sort((first, second) => compareKeys(first.toLowerCase(), second.toLowerCase()));
}

export function hasFavouriteChart(buckets: BucketList<ChartProfile>): boolean {
    return buckets.some((bucket) => getChartIndex(bucket).hasFavourite);
}
