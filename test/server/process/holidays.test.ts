import { HOLIDAY_COUNTRIES } from '@contract/holidays';
import { createApiClient, requireSuccess, type ApiClient } from '../../support/apiClient';
import { setUpRealServices } from '../support/realServices';
import { getOutcome, runConcurrently } from '../support/requests';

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
    ['KR', '2017-05-01', 'ko', []],
    ['KR', '2016-05-02', 'ko', []],
    ['KR', '2028-05-01', 'ko', ['노동절']],
    ['KR', '2032-05-03', 'en', ['Labor Day (substitute day)']],
    ['US', '2027-07-05', 'ko', ['대체공휴일(독립기념일)']],
    ['US', '2027-02-14', 'en', []],
    ['CN', '2027-03-08', 'en', []],
])('%s on %s in %s has %j', async (country, date, language, expectedTitles) => {
    const holidays = await listHolidays(country, date.slice(0, 4), language);
    expect(holidays.filter((holiday) => holiday.date === date).map(({ title }) => title)).toEqual(expectedTitles);
});

test('a three-day holiday outside the official calendars has an entry for each day', async () => {
    const holidays = await listHolidays('KR', 2017);
    const dates = holidays.filter(({ title }) => title === 'Chuseok').map(({ date }) => date);
    expect(dates).toEqual(['2017-10-03', '2017-10-04', '2017-10-05']);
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
