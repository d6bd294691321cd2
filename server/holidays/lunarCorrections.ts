import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { default as HolidayCalendar, HolidaysTypes } from 'date-holidays';

// In a rule, a lunar date is <calendar> <month>-<1 in a leap month, otherwise 0>-<day>.
const LUNAR_DATE = /(chinese|korean) (\d+)-0-(\d+)/;

/**
 * The first day of each lunar month that date-holidays miscalculates, by "<calendar> <year>-<month>". It puts the leap
 * month of 2033 after month 7 instead of 11, and starts the other months one day early.
 */
const MONTH_START_DATES: Partial<Record<string, string>> = {
    'chinese 2033-8': '2033-08-25',
    'chinese 2033-9': '2033-09-23',
    'chinese 2039-8': '2039-09-18',
    'chinese 2053-5': '2053-06-16',
    'chinese 2059-8': '2059-09-07',
    'chinese 2077-8': '2077-09-17',
    'chinese 2080-5': '2080-06-18',
    'chinese 2093-5': '2093-05-25',
    'korean 2033-8': '2033-08-25',
    'korean 2058-8': '2058-09-18',
    'korean 2065-8': '2065-09-01',
    'korean 2067-8': '2067-09-09',
    'korean 2069-4': '2069-04-21',
    'korean 2069-8': '2069-09-15',
    'korean 2070-1': '2070-02-11',
    'korean 2073-8': '2073-09-02',
    'korean 2080-8': '2080-09-14',
    'korean 2085-8': '2085-09-19',
    'korean 2090-8': '2090-08-25',
    'korean 2097-4': '2097-05-12',
    'korean 2100-8': '2100-09-04',
};

/** Replaces a lunar date in a miscalculated month with its Gregorian MM-dd. */
function correctLunarDate(rule: string, year: number): string {
    return rule.replace(LUNAR_DATE, (lunarDate, calendarName: string, month: string, day: string) => {
        const startDate = MONTH_START_DATES[`${calendarName} ${year}-${Number(month)}`];
        return startDate ? format(addDays(parseISO(startDate), Number(day) - 1), 'MM-dd') : lunarDate;
    });
}

/** Rewrites the lunar rules of `calendar` that date-holidays would convert to a wrong date in `year`. */
export function correctLunarRules(calendar: HolidayCalendar, year: number): void {
    // getRules returns the dates in `active` as Date objects, but setHoliday accepts only strings.
    const rules: HolidaysTypes.HolidayRule[] = JSON.parse(JSON.stringify(calendar.getRules()));
    for (const { rule, ...options } of rules) {
        const correctedRule = correctLunarDate(rule, year);
        if (correctedRule !== rule) {
            calendar.unsetRule(rule);
            calendar.setHoliday(correctedRule, options);
        }
    }
}
