import { del, get, keys, set } from 'idb-keyval';
import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

/** AsyncStorage's own web backend is localStorage, which is limited to 5 MB. */
export const indexedDbStorage: KeyValueStorage = {
    getItem: async (key) => (await get<string>(key)) ?? null,
    setItem: (key, value) => set(key, value),
    removeItem: (key) => del(key),
    getAllKeys: () => keys<string>(),
};
