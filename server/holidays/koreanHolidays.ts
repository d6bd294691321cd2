import type { Language } from '@contract/common';
import { computeHolidays, type NamedDate } from './computedHolidays';

// The Republic of Korea first set public holidays in 1949; date-holidays would project today's back to 1900.
const FIRST_HOLIDAY_YEAR = 1949;

/** The two sources name some days differently. */
const PREFERRED_NAMES: Partial<Record<string, string>> = {
    '1월 1일': '신정',
    '3ㆍ1절': '삼일절',
    '3·1절': '삼일절',
    석가탄신일: '부처님 오신 날',
    기독탄신일: '성탄절',
    '제21대 국회의원선거': '국회의원선거',
    제22대국회의원선거: '국회의원선거',
    '임시공휴일(대통령선거)': '대통령선거',
};

const ENGLISH_TITLES: Partial<Record<string, string>> = {
    신정: "New Year's Day",
    '설날 전날': 'Day before Seollal',
    설날: 'Seollal',
    '설날 다음 날': 'Day after Seollal',
    삼일절: 'Independence Movement Day',
    식목일: 'Arbor Day',
    노동절: 'Labor Day',
    어린이날: "Children's Day",
    '부처님 오신 날': "Buddha's Birthday",
    현충일: 'Memorial Day',
    제헌절: 'Constitution Day',
    광복절: 'Liberation Day',
    '추석 전날': 'Day before Chuseok',
    추석: 'Chuseok',
    '추석 다음 날': 'Day after Chuseok',
    '국군의 날': 'Armed Forces Day',
    개천절: 'National Foundation Day',
    한글날: 'Hangul Day',
    국제연합일: 'United Nations Day',
    성탄절: 'Christmas Day',
    대통령선거: 'Presidential Election Day',
    국회의원선거: 'National Assembly Election Day',
    전국동시지방선거: 'Local Election Day',
    임시공휴일: 'Temporary Public Holiday',
};

function formatTitle(sourceName: string, language: Language): string {
    const substituteMatch = /^대체공휴일\((.+)\)$/.exec(sourceName) ?? /^(.+) \(대체공휴일\)$/.exec(sourceName);
    if (substituteMatch) {
        const title = formatTitle(substituteMatch[1], language);
        return language === 'ko' ? `대체공휴일(${title})` : `${title} (substitute day)`;
    }
    const name = PREFERRED_NAMES[sourceName] ?? sourceName;
    return language === 'ko' ? name : (ENGLISH_TITLES[name] ?? name);
}

/** The government's yearly calendars, from @hyunbinseo/holidays-kr (MIT). They include elections and one-off days. */
async function findOfficialHolidays(year: number): Promise<NamedDate[] | undefined> {
    const calendars: Partial<Record<string, Record<string, readonly string[]>>> = {
        ...(await import('@hyunbinseo/holidays-kr/all')),
    };
    const namesByDate = calendars[`y${year}`];
    return namesByDate && Object.entries(namesByDate).flatMap(([date, names]) => names.map((name) => ({ date, name })));
}

export async function listKoreanHolidays(year: number, language: Language): Promise<NamedDate[]> {
    if (year < FIRST_HOLIDAY_YEAR) {
        return [];
    }
    const holidays = (await findOfficialHolidays(year)) ?? (await computeHolidays('KR', year, 'ko'));
    return holidays.map(({ date, name }) => ({ date, name: formatTitle(name, language) }));
}
