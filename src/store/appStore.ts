import { combineSlices, configureStore, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';
import type { Services } from '@/services/Services';
import { anonymousApi } from './anonymousApi';
import { backendApi } from './backendApi';
import { chartsSlice, loadCharts } from './chartsSlice';
import { createSessionMiddleware } from './community/sessionMiddleware';
import { sessionSlice } from './community/sessionSlice';
import { loadSession } from './community/sessionThunks';
import { conceptSlice } from './conceptSlice';
import { holidaysSlice } from './holidaysSlice';
import { notesSlice } from './notesSlice';
import { loadSettings, settingsSlice } from './settingsSlice';

const rootReducer = combineSlices(
    chartsSlice,
    anonymousApi,
    backendApi,
    conceptSlice,
    holidaysSlice,
    notesSlice,
    sessionSlice,
    settingsSlice,
);

/** Creates the store and starts reading what the device has saved. */
export function createAppStore(services: Services) {
    const store = configureStore({
        reducer: rootReducer,
        middleware: (getDefaultMiddleware) =>
            getDefaultMiddleware({
                thunk: { extraArgument: services },
                // Both development checks traverse the whole state, which holds thousands of charts, on every action.
                immutableCheck: false,
                serializableCheck: false,
            }).concat(anonymousApi.middleware, backendApi.middleware, createSessionMiddleware(services)),
    });
    void store.dispatch(loadSettings());
    void store.dispatch(loadCharts());
    void store.dispatch(loadSession());
    return store;
}

export type AppState = ReturnType<typeof rootReducer>;
export type AppDispatch = ReturnType<typeof createAppStore>['dispatch'];
export type AppThunk<Result = void> = ThunkAction<Result, AppState, Services, UnknownAction>;
