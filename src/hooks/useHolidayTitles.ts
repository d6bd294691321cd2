import { useEffect, useMemo } from 'react';
import { EMPTY_HOLIDAY_CACHE, getHolidayCacheKey } from '@/services/holidays/holidayCache';
import { loadHolidays } from '@/store/holidaysSlice';
import { useAppDispatch, useAppSelector } from './useAppStore';
import { useLanguage } from './useLanguage';
import { useSetting } from './useSettings';

/** Holiday titles by `YYYY-MM-DD`. The titles of holidays that share a date are joined. */
export type HolidayTitles = ReadonlyMap<string, string>;

/** The cached holidays of `year`, empty until they arrive. A change of `now` checks whether a request is due. */
export function useHolidayTitles(year: number, now: number): HolidayTitles {
    const dispatch = useAppDispatch();
    const country = useSetting('holidayCountry');
    const language = useLanguage();
    const key = getHolidayCacheKey({ country, year, language });
    const holidays = useAppSelector((state) => (state.holidays.caches[key] ?? EMPTY_HOLIDAY_CACHE).holidays);
    const isRequesting = useAppSelector((state) => state.holidays.isRequesting);

    // A year that is opened during another year's request is requested when `isRequesting` turns false.
    useEffect(() => {
        void dispatch(loadHolidays({ country, year, language }));
    }, [dispatch, country, year, language, now, isRequesting]);

    return useMemo(() => {
        const titles = new Map<string, string>();
        for (const { date, title } of holidays) {
            titles.set(date, titles.has(date) ? `${titles.get(date)}, ${title}` : title);
        }
        return titles;
    }, [holidays]);
}
