import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { defineStoredValue } from '@/services/storage/storedValue';
import { DEFAULT_SETTINGS, type Settings, settingsSchema } from '@/types/settings';
import type { AppThunk } from './appStore';
import { enqueueStorageTask } from './enqueueStorageTask';

export const storedSettings = defineStoredValue('settings', settingsSchema);

export const settingsSlice = createSlice({
    name: 'settings',
    initialState: { isLoaded: false, values: DEFAULT_SETTINGS },
    reducers: {
        setSettings(state, action: PayloadAction<Settings>) {
            state.isLoaded = true;
            state.values = action.payload;
        },
        updateSettings(state, action: PayloadAction<Partial<Settings>>) {
            Object.assign(state.values, action.payload);
        },
    },
});

const { setSettings, updateSettings } = settingsSlice.actions;

export function loadSettings(): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { storage }) => {
        // A failed read must not hold the app on its splash screen.
        const settings = await storedSettings.read(storage).catch(() => null);
        dispatch(setSettings(settings ?? DEFAULT_SETTINGS));
    };
}

/** Merges into the stored settings, not the state, which holds the defaults after a failed read. */
function writeSettings(changes: Partial<Settings>): AppThunk<Promise<void>> {
    return enqueueStorageTask(async (_dispatch, _getState, { storage }) => {
        const settings = (await storedSettings.read(storage)) ?? DEFAULT_SETTINGS;
        await storedSettings.write(storage, { ...settings, ...changes });
    });
}

/** Applies `changes` at once. If the write fails, restores the previous values of those settings and rejects. */
export function saveSettings(changes: Partial<Settings>): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const previousEntries = Object.entries(getState().settings.values).filter(([name]) => name in changes);
        dispatch(updateSettings(changes));
        try {
            await dispatch(writeSettings(changes));
        } catch (error) {
            dispatch(updateSettings(Object.fromEntries(previousEntries)));
            throw error;
        }
    };
}
