import type { HolidaysTypes } from 'date-holidays';
import type { Language } from '@contract/common';
import type { HolidayCountry } from '@contract/holidays';
import { correctKoreanRules } from './koreanRules';
import { correctLunarRules } from './lunarCorrections';

const DAY_MS = 86_400_000;

export interface NamedDate {
    date: string;
    name: string;
}

// An afternoon off for one group of workers, which China has, is not a holiday on a calendar.
function startsAtMidnight(holiday: HolidaysTypes.Holiday): boolean {
    return holiday.date.includes(' 00:00:00');
}

function splitIntoDays({ date, start, end, name }: HolidaysTypes.Holiday): NamedDate[] {
    const firstDayMs = Date.parse(date.slice(0, 10));
    const dayCount = Math.round((end.getTime() - start.getTime()) / DAY_MS);
    return Array.from({ length: dayCount }, (_, dayIndex) => ({
        date: new Date(firstDayMs + dayIndex * DAY_MS).toISOString().slice(0, 10),
        name,
    }));
}

/** Applies the rules of date-holidays (data CC BY-SA 4.0), with one entry for each day of a longer holiday. */
export async function computeHolidays(country: HolidayCountry, year: number, language: Language): Promise<NamedDate[]> {
    // import() loads the ES module build. The CommonJS build throws on every lunar holiday (date-chinese 2.2.0).
    const { default: Holidays } = await import('date-holidays');
    const calendar = new Holidays(country, { types: ['public'] });
    if (country === 'KR') {
        correctKoreanRules(calendar);
    }
    correctLunarRules(calendar, year);
    return calendar.getHolidays(year, language).filter(startsAtMidnight).flatMap(splitIntoDays);
}
