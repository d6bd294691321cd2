import { type Holiday, holidayListSchema, type HolidayQuery } from '@contract/holidays';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
    defineHolidayCache,
    EMPTY_HOLIDAY_CACHE,
    getHolidayCacheKey,
    type HolidayCache,
    isHolidayRequestDue,
} from '@/services/holidays/holidayCache';
import type { AppThunk } from './appStore';
import { backendApi } from './backendApi';

const holidaysApi = backendApi.injectEndpoints({
    endpoints: (build) => ({
        getHolidays: build.query<Holiday[], HolidayQuery>({
            query: (params) => ({ path: '/holidays', params, responseSchema: holidayListSchema, isAnonymous: true }),
        }),
    }),
});

const initialState: Partial<Record<string, HolidayCache>> = {};

/** The holiday caches read so far, by `getHolidayCacheKey`. */
export const holidaysSlice = createSlice({
    name: 'holidays',
    initialState,
    reducers: {
        setHolidayCache(state, action: PayloadAction<{ key: string; cache: HolidayCache }>) {
            state[action.payload.key] = action.payload.cache;
        },
    },
});

const { setHolidayCache } = holidaysSlice.actions;

/** Publishes the stored holidays, then requests them if that is due. Holidays are optional, so it never rejects. */
export function loadHolidays(query: Required<HolidayQuery>): AppThunk<Promise<void>> {
    return async (dispatch, getState, { storage }) => {
        const key = getHolidayCacheKey(query);
        const storedCache = defineHolidayCache(key);
        const cache =
            getState().holidays[key] ?? (await storedCache.read(storage).catch(() => null)) ?? EMPTY_HOLIDAY_CACHE;
        dispatch(setHolidayCache({ key, cache }));
        if (!isHolidayRequestDue(cache, Date.now())) {
            return;
        }

        const request = holidaysApi.endpoints.getHolidays.initiate(query, { subscribe: false, forceRefetch: true });
        const result = await dispatch(request);
        const nextCache = result.isSuccess
            ? { holidays: result.data, fetchedAt: Date.now(), failedAt: null }
            : { ...cache, failedAt: Date.now() };
        dispatch(setHolidayCache({ key, cache: nextCache }));
        // A failed write costs only one more request after the next start.
        await storedCache.write(storage, nextCache).catch(() => {});
    };
}
