import type { DateTimePicker } from './DateTimePicker';
import type { FileExchange } from './FileExchange';
import type { NetworkMonitor } from './network/NetworkMonitor';
import type { PasskeyAuthenticator } from './passkeys/PasskeyAuthenticator';
import type { HeadingSensor } from './HeadingSensor';
import type { KeyValueStorage } from './storage/KeyValueStorage';
import type { TokenStorage } from './storage/TokenStorage';

/** The platform capabilities that an entry point passes to `Root`. */
export interface Services {
    /** The community server's address; `null` when the build has none. */
    backendUrl: string | null;
    dateTimePicker: DateTimePicker;
    files: FileExchange;
    network: NetworkMonitor;
    /** How members reach whoever runs the server; `null` when the build names nobody. */
    operatorContact: string | null;
    passkeys: PasskeyAuthenticator;
    headingSensor: HeadingSensor;
    storage: KeyValueStorage;
    tokenStorage: TokenStorage;
    showToast: (message: string) => void;
}
