import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { BackendError } from '@/services/backend/BackendError';
import { requestBackend } from '@/services/backend/requestBackend';
import { anonymousApi } from '@/store/anonymousApi';
import { backendApi } from '@/store/backendApi';
import { createSessionMiddleware } from '@/store/community/sessionMiddleware';
import { endSession, restoreSession, sessionSlice, startSession } from '@/store/community/sessionSlice';
import { loadSession } from '@/store/community/sessionThunks';
import { loadHolidays, holidaysSlice } from '@/store/holidaysSlice';
import { createMemoryTokenStorage } from '../../app/support/createMemoryTokenStorage';
import { createMemoryStorage } from '../../support/createMemoryStorage';

jest.mock('@/services/backend/requestBackend');
// RTK Query's cache expiry timers would keep the process alive.
jest.useFakeTimers();

const { sendRequest } = backendApi.injectEndpoints({
    endpoints: (build) => ({ sendRequest: build.mutation({ query: (request) => request }) }),
}).endpoints;

const HOLIDAY_QUERY = { country: 'KR', year: 2024, language: 'en' };

function createStore(serviceOverrides = {}) {
    const services = { storage: createMemoryStorage(), tokenStorage: createMemoryTokenStorage(), ...serviceOverrides };
    return configureStore({
        reducer: combineSlices(anonymousApi, backendApi, holidaysSlice, sessionSlice),
        middleware: (getDefaultMiddleware) =>
            getDefaultMiddleware({ thunk: { extraArgument: services }, serializableCheck: false }).concat(
                anonymousApi.middleware,
                backendApi.middleware,
                createSessionMiddleware(services),
            ),
    });
}

function createSignedInStore() {
    const store = createStore();
    store.dispatch(restoreSession({ token: 'first', member: {} }));
    return store;
}

test('a 401 ends the session', async () => {
    const store = createSignedInStore();
    requestBackend.mockRejectedValueOnce(new BackendError('signInRequired'));

    await store.dispatch(sendRequest.initiate({}));

    expect(store.getState().session).toMatchObject({ current: null, isSignInDue: true });
});

test('a 401 for an earlier token keeps the newer session', async () => {
    const store = createSignedInStore();
    requestBackend.mockImplementationOnce(async () => {
        store.dispatch(startSession({ token: 'second', member: {} }));
        throw new BackendError('signInRequired');
    });

    await store.dispatch(sendRequest.initiate({}));

    expect(store.getState().session).toMatchObject({ current: { token: 'second' }, isSignInDue: false });
});

test('a holidays request carries no token', async () => {
    await createSignedInStore().dispatch(loadHolidays(HOLIDAY_QUERY));

    expect(requestBackend.mock.lastCall).toMatchObject([{ token: null }, { path: '/holidays' }]);
});

test('signing out does not abort a holidays request', async () => {
    const store = createSignedInStore();
    const holidays = [{ country: 'KR', date: '2024-05-05', title: "Children's Day" }];
    requestBackend.mockImplementationOnce(async () => {
        store.dispatch(endSession());
        return holidays;
    });

    await store.dispatch(loadHolidays(HOLIDAY_QUERY));

    expect(Object.values(store.getState().holidays.caches)).toMatchObject([{ holidays }]);
});

test('a token left in the keychain by an earlier install is not a session', async () => {
    const store = createStore({ tokenStorage: { read: async () => 'first' } });

    await store.dispatch(loadSession());

    expect(store.getState().session).toMatchObject({ isLoaded: true, current: null });
});
