import { expoNetworkMonitor } from '@/services/network/expoNetworkMonitor';
import type { Services } from '@/services/Services';
import { browserAuthenticator } from './browserAuthenticator';
import { browserDateTimePicker } from './browserDateTimePicker';
import { browserFileExchange } from './browserFileExchange';
import { browserHeadingSensor } from './browserHeadingSensor';
import { indexedDbStorage } from './indexedDbStorage';
import { localTokenStorage } from './localTokenStorage';
import { showDomToast } from './showDomToast';

export const browserServices: Services = {
    // The dev server listens on the port after the preview's.
    backendUrl: `${location.protocol}//${location.hostname}:${Number(location.port) + 1}`,
    dateTimePicker: browserDateTimePicker,
    files: browserFileExchange,
    network: expoNetworkMonitor,
    operatorContact: 'operator@example.com',
    passkeys: browserAuthenticator,
    headingSensor: browserHeadingSensor,
    storage: indexedDbStorage,
    tokenStorage: localTokenStorage,
    showToast: showDomToast,
};
