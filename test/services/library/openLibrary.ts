import { listRecords } from '@/services/storage/bucketList';
import { createAppStore } from '@/store/appStore';
import { importBackup } from '@/store/backupThunks';
import { enqueueStorageTask } from '@/store/enqueueStorageTask';
import { createMemoryStorage } from '../../support/createMemoryStorage';
import { toStorageItems } from '../../support/sampleCharts';

export function createStore(storage) {
    return createAppStore({ storage, tokenStorage: { read: async () => null } });
}

/** A view of `storage` in which writing or removing `failingKey` rejects with "disk full". */
export function failWritesTo(storage, failingKey: string) {
    const rejectWrite = () => Promise.reject(new Error('disk full'));
    return {
        ...storage,
        setItem: (key, value) => (key === failingKey ? rejectWrite() : storage.setItem(key, value)),
        removeItem: (key) => (key === failingKey ? rejectWrite() : storage.removeItem(key)),
    };
}

/** Starts the app's store on `storage` and waits until it has read the charts and notes. */
export async function openLibrary(storage = createMemoryStorage()) {
    const { dispatch, getState } = createStore(storage);
    await dispatch(enqueueStorageTask(async () => {}));
    return {
        storage,
        dispatch,
        getState,
        listProfiles: () => listRecords(getState().charts.buckets),
        listNotes: () => listRecords(getState().notes.buckets),
        importText: (text: string, onProgress = () => {}) => dispatch(importBackup(Buffer.from(text), onProgress)),
    };
}

export function openSeededLibrary(profiles, notes = [], otherItems = {}) {
    return openLibrary(createMemoryStorage({ ...toStorageItems(profiles, notes), ...otherItems }));
}
