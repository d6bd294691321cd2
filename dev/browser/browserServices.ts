import type { Services } from '@/services/Services';
import { browserDateTimePicker } from './browserDateTimePicker';
import { browserFileExchange } from './browserFileExchange';
import { indexedDbStorage } from './indexedDbStorage';
import { showDomToast } from './showDomToast';

export const browserServices: Services = {
    // The dev server listens on the port after the preview's.
    backendUrl: `${location.protocol}//${location.hostname}:${Number(location.port) + 1}`,
    dateTimePicker: browserDateTimePicker,
    files: browserFileExchange,
    storage: indexedDbStorage,
    showToast: showDomToast,
};
