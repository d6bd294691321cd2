import type { Services } from '@/services/Services';
import { indexedDbStorage } from './indexedDbStorage';
import { showDomToast } from './showDomToast';

export const browserServices: Services = {
    storage: indexedDbStorage,
    showToast: showDomToast,
};
