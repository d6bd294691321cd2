import { DEFAULT_TIME_ZONE } from '@/engine';
import type { ChartProfile } from '@/types/chartProfile';
import type { Place } from '@/types/place';

const KOREAN_TIME_ZONES = [DEFAULT_TIME_ZONE, 'Asia/Pyongyang'];

/** Korea's places come first. */
export function listPlaces(): Place[] {
    return require('@assets/data/places.json');
}

/** The preset with the profile's longitude and time zone. `placeId` decides among presets that share both. */
export function findPlace({
    placeId,
    longitude,
    timeZone = DEFAULT_TIME_ZONE,
}: Pick<ChartProfile, 'placeId' | 'longitude' | 'timeZone'>): Place | undefined {
    const matches = listPlaces().filter((place) => place.longitude === longitude && place.timeZone === timeZone);
    return matches.find((place) => place.id === placeId) ?? matches[0];
}

export function isAbroad(timeZone: string): boolean {
    return !KOREAN_TIME_ZONES.includes(timeZone);
}
