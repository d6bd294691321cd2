import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { defineStoredValue } from '@/services/storage/storedValue';
import { DEFAULT_SETTINGS, type Settings, settingsSchema } from '@/types/settings';
import type { AppThunk } from './appStore';

export const storedSettings = defineStoredValue('settings', settingsSchema);

export const settingsSlice = createSlice({
    name: 'settings',
    initialState: { isLoaded: false, values: DEFAULT_SETTINGS },
    reducers: {
        setSettings(state, action: PayloadAction<Settings>) {
            state.isLoaded = true;
            state.values = action.payload;
        },
    },
});

const { setSettings } = settingsSlice.actions;

export function loadSettings(): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { storage }) => {
        // A failed read must not hold the app on its splash screen.
        const settings = await storedSettings.read(storage).catch(() => null);
        dispatch(setSettings(settings ?? DEFAULT_SETTINGS));
    };
}

/** Applies `changes` at once. If the write fails, restores the previous values and rejects. */
export function saveSettings(changes: Partial<Settings>): AppThunk<Promise<void>> {
    return async (dispatch, getState, { storage }) => {
        const previousSettings = getState().settings.values;
        const nextSettings = { ...previousSettings, ...changes };
        dispatch(setSettings(nextSettings));
        try {
            await storedSettings.write(storage, nextSettings);
        } catch (error) {
            dispatch(setSettings(previousSettings));
            throw error;
        }
    };
}
