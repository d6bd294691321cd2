import { toLunar } from '@/engine';
import { HOLIDAY_COUNTRIES } from '@contract/holidays';
import { createApiClient, requireSuccess, type ApiClient } from '../../support/apiClient';
import { setUpRealServices } from '../support/realServices';
import { getOutcome, runConcurrently, runSequentially } from '../support/requests';

const HANGUL = /[가-힣]/;

// A real process, because both holiday packages are ES modules, which Jest does not load.
const services = setUpRealServices();
let guest: ApiClient;

function listHolidays(country: string, year: number | string, language = 'en') {
    return requireSuccess(guest.get(`/holidays?country=${country}&year=${year}&language=${language}`));
}

beforeAll(async () => {
    guest = createApiClient((await services.startServer()).url);
});

test('titles are English by default', async () => {
    const { body } = await guest.get('/holidays?country=KR&year=2024');
    expect(body).toContainEqual({ country: 'KR', date: '2024-05-05', title: "Children's Day" });
});

test.each([
    ['KR', '2024-04-10', 'en', ['National Assembly Election Day']],
    ['KR', '2025-01-27', 'ko', ['임시공휴일']],
    ['KR', '2025-03-03', 'ko', ['대체공휴일(삼일절)']],
    ['KR', '2025-03-03', 'en', ['Independence Movement Day (substitute day)']],
    ['KR', '2025-05-05', 'ko', ['어린이날', '부처님 오신 날']],
    ['KR', '1955-06-06', 'ko', []],
    ['KR', '1974-04-29', 'ko', []],
    ['KR', '1974-05-05', 'ko', []],
    ['KR', '1975-10-24', 'en', ['United Nations Day']],
    ['KR', '1984-02-02', 'ko', []],
    ['KR', '1988-09-24', 'ko', []],
    ['KR', '1989-02-05', 'ko', ['설날 전날']],
    ['KR', '1990-10-01', 'en', ['Armed Forces Day']],
    ['KR', '1998-01-02', 'ko', ['신정']],
    ['KR', '2005-04-05', 'en', ['Arbor Day']],
    ['KR', '2007-07-17', 'ko', ['제헌절']],
    ['KR', '2012-10-09', 'ko', []],
    ['KR', '2013-10-09', 'ko', ['한글날']],
    ['KR', '2017-05-01', 'ko', []],
    ['KR', '2016-05-02', 'ko', []],
    ['KR', '2028-05-01', 'ko', ['노동절']],
    ['KR', '2032-05-03', 'en', ['Labor Day (substitute day)']],
    ['KR', '2033-09-08', 'ko', ['추석']],
    ['KR', '2033-10-07', 'ko', []],
    ['CN', '2033-09-08', 'en', ['Mid-Autumn Festival']],
    ['CN', '2039-10-02', 'en', ['Mid-Autumn Festival']],
    ['HK', '2033-10-31', 'en', []],
    ['US', '2027-07-05', 'ko', ['대체공휴일(독립기념일)']],
    ['US', '2027-02-14', 'en', []],
    ['CN', '2027-03-08', 'en', []],
])('%s on %s in %s has %j', async (country, date, language, expectedTitles) => {
    const holidays = await listHolidays(country, date.slice(0, 4), language);
    expect(holidays.filter((holiday) => holiday.date === date).map(({ title }) => title)).toEqual(expectedTitles);
});

test('a three-day holiday outside the official calendars has an entry for each day', async () => {
    const holidays = await listHolidays('KR', 2017);
    const dates = holidays.filter(({ title }) => title.endsWith('Chuseok')).map(({ date }) => date);
    expect(dates).toEqual(['2017-10-03', '2017-10-04', '2017-10-05']);
});

test("Korean lunar holidays from 1985 to 2100 agree with the app's lunar calendar", async () => {
    const expectedLunarDates = { 설날: '1-1', '부처님 오신 날': '4-8', 추석: '8-15' };
    const holidays = (await runSequentially(116, (index) => listHolidays('KR', 1985 + index, 'ko'))).flat();
    const lunarHolidays = holidays.filter(({ title }) => title in expectedLunarDates);
    const mismatches = lunarHolidays.filter(({ date, title }) => {
        const [year, month, day] = date.split('-').map(Number);
        const lunarDate = toLunar(year, month, day);
        return lunarDate.leap || `${lunarDate.month}-${lunarDate.day}` !== expectedLunarDates[title];
    });
    expect(lunarHolidays).toHaveLength(3 * 116);
    expect(mismatches).toEqual([]);
});

test('Korea has no holidays before 1949', async () => {
    expect(await listHolidays('KR', 1948)).toEqual([]);
});

test('every Korean holiday from 2015 to 2034 has an English title', async () => {
    const holidays = (await runConcurrently(20, (index) => listHolidays('KR', 2015 + index))).flat();
    expect(holidays.filter(({ title }) => HANGUL.test(title))).toEqual([]);
});

test.each(HOLIDAY_COUNTRIES)('%s has holidays in 2027, all with Korean titles', async (country) => {
    const holidays = await listHolidays(country, 2027, 'ko');
    expect(holidays.length).toBeGreaterThanOrEqual(5);
    expect(holidays.filter(({ title }) => !HANGUL.test(title))).toEqual([]);
});

test.each(['country=XX&year=2027', 'country=KR&year=1899', 'country=KR&year=2101', 'country=KR'])(
    '%s is refused',
    async (query) => {
        expect(await getOutcome(guest.get(`/holidays?${query}`))).toBe('400 invalidRequest');
    },
);
