import type { HeadingSensor } from '@/services/HeadingSensor';

/** Behaves like a device without a magnetometer. */
export const browserHeadingSensor: HeadingSensor = {
    requestPermission: () => Promise.resolve(true),
    watchHeading: () => Promise.reject(new Error('The browser preview has no heading sensor')),
};
