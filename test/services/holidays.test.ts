import { BackendError } from '@/services/backend/BackendError';
import { requestBackend } from '@/services/backend/requestBackend';
import { createAppStore } from '@/store/appStore';
import { loadHolidays } from '@/store/holidaysSlice';
import { createMemoryStorage } from '../support/createMemoryStorage';

jest.mock('@/services/backend/requestBackend');

const START_TIME = Date.UTC(2027, 1, 10);
const DAY_MS = 86_400_000;
const HOLIDAYS = [{ country: 'KR', date: '2027-05-05', title: "Children's Day" }];

function startApp(storage = createMemoryStorage()) {
    const network = { isConnected: async () => true };
    const { dispatch, getState } = createAppStore({ storage, network, tokenStorage: { read: async () => null } });
    return {
        storage,
        loadYear: (year: number) => dispatch(loadHolidays({ country: 'KR', year, language: 'en' })),
        listHolidays: (year: number) => getState().holidays.caches[`holidays:KR:${year}:en`].holidays,
    };
}

function failRequests() {
    requestBackend.mockRejectedValue(new BackendError('unreachable'));
}

beforeEach(() => {
    jest.useFakeTimers({ now: START_TIME });
    requestBackend.mockReset().mockResolvedValue(HOLIDAYS);
});

afterEach(() => jest.useRealTimers());

test.each([
    ['just under a week', 7 * DAY_MS - 1, 1],
    ['a week', 7 * DAY_MS, 2],
])('a cached year is refreshed after a week, across restarts: %s', async (_name, elapsedMs, expectedCount) => {
    const { loadYear, storage } = startApp();
    await loadYear(2027);

    jest.setSystemTime(START_TIME + elapsedMs);
    await startApp(storage).loadYear(2027);

    expect(requestBackend).toHaveBeenCalledTimes(expectedCount);
});

test.each([
    ['just under 24 hours', DAY_MS - 1, 1],
    ['24 hours', DAY_MS, 2],
])('a failure is retried after 24 hours, across restarts: %s', async (_name, elapsedMs, expectedCount) => {
    failRequests();
    const { loadYear, storage } = startApp();
    await loadYear(2027);

    jest.setSystemTime(START_TIME + elapsedMs);
    await startApp(storage).loadYear(2027);

    expect(requestBackend).toHaveBeenCalledTimes(expectedCount);
});

test('a failure delays the requests of other years too', async () => {
    failRequests();
    const { loadYear } = startApp();

    await loadYear(2027);
    await loadYear(2028);

    expect(requestBackend).toHaveBeenCalledTimes(1);
});

test('no year is requested while another request is pending', async () => {
    const { loadYear } = startApp();

    await Promise.all([2027, 2028, 2029].map(loadYear));

    expect(requestBackend).toHaveBeenCalledTimes(1);
});

test('a failure that cannot be stored still delays the retry', async () => {
    failRequests();
    const { loadYear, storage } = startApp();
    jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('disk full'));

    await loadYear(2027);
    await loadYear(2027);

    expect(requestBackend).toHaveBeenCalledTimes(1);
});

test('setting the clock back after a failure causes exactly one retry', async () => {
    failRequests();
    const { loadYear } = startApp();
    await loadYear(2027);

    jest.setSystemTime(START_TIME - 365 * DAY_MS);
    await loadYear(2027);
    await loadYear(2027);

    expect(requestBackend).toHaveBeenCalledTimes(2);
});

test('a stale year keeps its holidays when the refresh fails', async () => {
    const { loadYear, listHolidays } = startApp();
    await loadYear(2027);
    failRequests();

    jest.setSystemTime(START_TIME + 30 * DAY_MS);
    await loadYear(2027);

    expect(listHolidays(2027)).toEqual(HOLIDAYS);
});
