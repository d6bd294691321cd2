import type { Language } from '@contract/common';
import type { HolidayCountry } from '@contract/holidays';
import { computeHolidays, type NamedDate } from './computedHolidays';
import koreanTitles from './koreanTitles.json';

/** Model-written translations of the English names in date-holidays. */
const KOREAN_TITLES: Partial<Record<string, string>> = koreanTitles;

function translateToKorean(englishTitle: string): string {
    const substituteMatch = /^(.+) \(substitute day\)$/.exec(englishTitle);
    if (substituteMatch) {
        return `대체공휴일(${translateToKorean(substituteMatch[1])})`;
    }
    return KOREAN_TITLES[englishTitle] ?? englishTitle;
}

export async function listForeignHolidays(
    country: HolidayCountry,
    year: number,
    language: Language,
): Promise<NamedDate[]> {
    const holidays = await computeHolidays(country, year, 'en');
    return holidays.map(({ date, name }) => {
        const englishTitle = name.replaceAll('’', "'");
        return { date, name: language === 'ko' ? translateToKorean(englishTitle) : englishTitle };
    });
}
