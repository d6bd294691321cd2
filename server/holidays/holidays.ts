import type { Holiday, HolidayQuery } from '@contract/holidays';
import { listForeignHolidays } from './foreignHolidays';
import { listKoreanHolidays } from './koreanHolidays';

// Lunar holidays block the event loop while they are computed. The query schema bounds the number of keys.
const holidayCache = new Map<string, Holiday[]>();

export async function listHolidays({ country, year, language = 'en' }: HolidayQuery): Promise<Holiday[]> {
    const cacheKey = `${country}:${year}:${language}`;
    const cachedHolidays = holidayCache.get(cacheKey);
    if (cachedHolidays) {
        return cachedHolidays;
    }
    const namedDates = await (country === 'KR'
        ? listKoreanHolidays(year, language)
        : listForeignHolidays(country, year, language));
    const holidays = namedDates
        .map(({ date, name }) => ({ country, date, title: name }))
        .sort((first, second) => first.date.localeCompare(second.date));
    holidayCache.set(cacheKey, holidays);
    return holidays;
}
