import { configureStore } from '@reduxjs/toolkit';
import { BackendError } from '@/services/backend/BackendError';
import { requestBackend } from '@/services/backend/requestBackend';
import { backendApi } from '@/store/backendApi';
import { sessionSlice, startSession } from '@/store/community/sessionSlice';
import { loadSession } from '@/store/community/sessionThunks';
import { createMemoryStorage } from '../../support/createMemoryStorage';

jest.mock('@/services/backend/requestBackend');

const { sendRequest } = backendApi.injectEndpoints({
    endpoints: (build) => ({ sendRequest: build.mutation({ query: (request) => request }) }),
}).endpoints;

function createStore(services = {}) {
    return configureStore({
        reducer: { session: sessionSlice.reducer, backend: backendApi.reducer },
        middleware: (getDefaultMiddleware) =>
            getDefaultMiddleware({ thunk: { extraArgument: services }, serializableCheck: false }).concat(
                backendApi.middleware,
            ),
    });
}

function createSignedInStore() {
    const store = createStore();
    store.dispatch(startSession({ token: 'first', member: {} }));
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

test('an anonymous request carries no token', async () => {
    await createSignedInStore().dispatch(sendRequest.initiate({ isAnonymous: true }));

    expect(requestBackend.mock.lastCall[0].token).toBeNull();
});

test('a token left in the keychain by an earlier install is not a session', async () => {
    const store = createStore({ storage: createMemoryStorage(), tokenStorage: { read: async () => 'first' } });

    await store.dispatch(loadSession());

    expect(store.getState().session).toMatchObject({ isLoaded: true, current: null });
});
