import type { Place } from '@/types/place';
import { listPlaces } from './places';

/** The main city of `timeZone`: the first preset in it. */
export function findPlaceInZone(timeZone: string | null): Place | undefined {
    return listPlaces().find((place) => place.timeZone === timeZone);
}
