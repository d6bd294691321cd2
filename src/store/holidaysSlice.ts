import { type Holiday, holidayListSchema, type HolidayQuery } from '@contract/holidays';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
    defineHolidayCache,
    EMPTY_HOLIDAY_CACHE,
    getHolidayCacheKey,
    type HolidayCache,
    isHolidayCacheFresh,
    isWithinRetryDelay,
    storedHolidayFailure,
} from '@/services/holidays/holidayCache';
import { anonymousApi } from './anonymousApi';
import type { AppThunk } from './appStore';

const holidaysApi = anonymousApi.injectEndpoints({
    endpoints: (build) => ({
        getHolidays: build.query<Holiday[], HolidayQuery>({
            query: (params) => ({ path: '/holidays', params, responseSchema: holidayListSchema }),
        }),
    }),
});

interface HolidaysState {
    /** The caches read so far, by `getHolidayCacheKey`. */
    caches: Partial<Record<string, HolidayCache>>;
    isRequesting: boolean;
    /** Epoch milliseconds of the last request since the app started, if it failed. */
    failedAt: number | null;
}

const initialState: HolidaysState = { caches: {}, isRequesting: false, failedAt: null };

export const holidaysSlice = createSlice({
    name: 'holidays',
    initialState,
    reducers: {
        setHolidayCache(state, action: PayloadAction<{ key: string; cache: HolidayCache }>) {
            state.caches[action.payload.key] = action.payload.cache;
        },
        startRequest(state) {
            state.isRequesting = true;
        },
        finishRequest(state, action: PayloadAction<Pick<HolidaysState, 'failedAt'>>) {
            state.isRequesting = false;
            state.failedAt = action.payload.failedAt;
        },
    },
});

const { setHolidayCache, startRequest, finishRequest } = holidaysSlice.actions;

/** Rejects only when the outcome cannot be stored. */
function requestHolidays(query: Required<HolidayQuery>): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { storage }) => {
        dispatch(startRequest());
        const request = holidaysApi.endpoints.getHolidays.initiate(query, { subscribe: false, forceRefetch: true });
        const result = await dispatch(request);
        const now = Date.now();
        if (!result.isSuccess) {
            dispatch(finishRequest({ failedAt: now }));
            return storedHolidayFailure.write(storage, now);
        }

        const key = getHolidayCacheKey(query);
        const cache = { holidays: result.data, fetchedAt: now };
        dispatch(setHolidayCache({ key, cache }));
        dispatch(finishRequest({ failedAt: null }));
        await Promise.all([defineHolidayCache(key).write(storage, cache), storedHolidayFailure.remove(storage)]);
    };
}

/**
 * Publishes the stored holidays, then requests them if they are stale, no request is pending and none failed in the
 * last 24 hours. Holidays are optional, so it never rejects.
 */
export function loadHolidays(query: Required<HolidayQuery>): AppThunk<Promise<void>> {
    return async (dispatch, getState, { storage }) => {
        const key = getHolidayCacheKey(query);
        const readStoredCache = () => defineHolidayCache(key).read(storage);
        const cache =
            getState().holidays.caches[key] ?? (await readStoredCache().catch(() => null)) ?? EMPTY_HOLIDAY_CACHE;
        dispatch(setHolidayCache({ key, cache }));
        if (isHolidayCacheFresh(cache, Date.now())) {
            return;
        }

        const storedFailedAt = await storedHolidayFailure.read(storage).catch(() => null);
        const { isRequesting, failedAt } = getState().holidays;
        if (!isRequesting && !isWithinRetryDelay(failedAt ?? storedFailedAt, Date.now())) {
            // A failed write costs only one more request after the next start.
            await dispatch(requestHolidays(query)).catch(() => {});
        }
    };
}
