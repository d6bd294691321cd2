import type { KeyValueStorage } from './storage/KeyValueStorage';

/** The platform capabilities that an entry point passes to `Root`. */
export interface Services {
    storage: KeyValueStorage;
    showToast: (message: string) => void;
}
