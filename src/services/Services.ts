import type { DateTimePicker } from './DateTimePicker';
import type { FileExchange } from './FileExchange';
import type { KeyValueStorage } from './storage/KeyValueStorage';

/** The platform capabilities that an entry point passes to `Root`. */
export interface Services {
    /** The community server's address; `null` when the build has none. */
    backendUrl: string | null;
    dateTimePicker: DateTimePicker;
    files: FileExchange;
    storage: KeyValueStorage;
    showToast: (message: string) => void;
}
