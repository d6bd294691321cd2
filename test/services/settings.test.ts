import { saveSettings, storedSettings } from '@/store/settingsSlice';
import { DEFAULT_SETTINGS } from '@/types/settings';
import { createMemoryStorage } from '../support/createMemoryStorage';
import { openLibrary } from './library/openLibrary';

test('a change after a failed read keeps the other stored settings', async () => {
    const storage = createMemoryStorage();
    await storedSettings.write(storage, { ...DEFAULT_SETTINGS, ratHourRule: 'split' });
    const getItem = jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('I/O error'));
    const { dispatch } = await openLibrary(storage);
    getItem.mockRestore();

    await dispatch(saveSettings({ script: 'hangul' }));

    expect(await storedSettings.read(storage)).toMatchObject({ ratHourRule: 'split', script: 'hangul' });
});

test('a failed write does not undo a later change to another setting', async () => {
    const { dispatch, getState, storage } = await openLibrary();
    jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));

    await Promise.allSettled([
        dispatch(saveSettings({ trueSolar: true })),
        dispatch(saveSettings({ script: 'hangul' })),
    ]);

    expect(getState().settings.values).toMatchObject({ trueSolar: false, script: 'hangul' });
});
