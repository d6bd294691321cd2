import { holidayListSchema, type HolidayQuery } from '@contract/holidays';
import { millisecondsInDay, millisecondsInWeek } from 'date-fns/constants';
import { z } from 'zod';
import { defineStoredValue, type StoredValue } from '../storage/storedValue';

const RETRY_DELAY_MS = millisecondsInDay;
/** Korea declares temporary holidays at a few weeks' notice. */
const REFRESH_INTERVAL_MS = millisecondsInWeek;

const holidayCacheSchema = z.object({
    holidays: holidayListSchema,
    /** Epoch milliseconds of the last successful request. */
    fetchedAt: z.number().nullable(),
});

/** The holidays of one country and year, titled in one language. */
export type HolidayCache = z.infer<typeof holidayCacheSchema>;

export const EMPTY_HOLIDAY_CACHE: HolidayCache = { holidays: [], fetchedAt: null };

/** Epoch milliseconds of the last request, if it failed. One failure delays the requests of every year. */
export const storedHolidayFailure = defineStoredValue('holidays:failedAt', z.number());

export function getHolidayCacheKey({ country, year, language }: Required<HolidayQuery>): string {
    return `holidays:${country}:${year}:${language}`;
}

export function defineHolidayCache(key: string): StoredValue<HolidayCache> {
    return defineStoredValue(key, holidayCacheSchema);
}

/** A timestamp after `now` means that the device's clock was set back, so it is not recent. */
function isRecent(timestamp: number | null, maxAgeMs: number, now: number): boolean {
    return timestamp !== null && timestamp <= now && now - timestamp < maxAgeMs;
}

export function isHolidayCacheFresh({ fetchedAt }: HolidayCache, now: number): boolean {
    return isRecent(fetchedAt, REFRESH_INTERVAL_MS, now);
}

export function isWithinRetryDelay(failedAt: number | null, now: number): boolean {
    return isRecent(failedAt, RETRY_DELAY_MS, now);
}
