import type HolidayCalendar from 'date-holidays';

/** Rules of date-holidays that it applies to every year, although the holiday was introduced or changed after 1949. */
const REMOVED_KOREAN_RULES = [
    '1 day before korean 01-0-01 P3D',
    'korean 4-0-8',
    '05-05',
    '06-06',
    'korean 8-0-14 P3D',
    '10-09',
];

/** In the grammar of date-holidays, with the years of the regulation on public holidays (관공서의 공휴일에 관한 규정). */
const ADDED_KOREAN_RULES = {
    '01-02 prior to 1999': '신정',
    '01-03 prior to 1990': '신정',
    '1 day before korean 01-0-01 since 1989': '설날 전날',
    'korean 01-0-01 since 1985': '설날',
    'korean 01-0-02 since 1989': '설날 다음 날',
    '04-05 prior to 1960': '식목일',
    '04-05 since 1961 and prior to 2006': '식목일',
    '05-01 since 2026': '노동절',
    'substitutes 05-01 if Saturday,Sunday then next Monday since 2026': '대체공휴일(노동절)',
    'korean 4-0-8 since 1975': '부처님 오신 날',
    '05-05 since 1975': '어린이날',
    '06-06 since 1956': '현충일',
    '07-17 prior to 2008': '제헌절',
    'korean 8-0-14 since 1989': '추석 전날',
    'korean 8-0-15': '추석',
    'korean 8-0-16 since 1986': '추석 다음 날',
    '10-01 since 1976 and prior to 1991': '국군의 날',
    '10-09 prior to 1991': '한글날',
    '10-09 since 2013': '한글날',
    '10-24 since 1950 and prior to 1976': '국제연합일',
};

export function correctKoreanRules(calendar: HolidayCalendar): void {
    for (const rule of REMOVED_KOREAN_RULES) {
        calendar.unsetRule(rule);
    }
    for (const [rule, name] of Object.entries(ADDED_KOREAN_RULES)) {
        calendar.setHoliday(rule, { name, type: 'public' });
    }
}
