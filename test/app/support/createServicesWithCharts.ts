import type { ChartNote } from '@/types/chartNote';
import type { ChartProfile } from '@/types/chartProfile';
import { createMemoryStorage } from '../../support/createMemoryStorage';
import { toStorageItems } from '../../support/sampleCharts';
import { createTestServices } from './createTestServices';

/** Services for `renderApp` whose storage already holds `profiles` and `notes`. */
export function createServicesWithCharts(profiles: ChartProfile[], notes: ChartNote[] = []) {
    return createTestServices({ storage: createMemoryStorage(toStorageItems(profiles, notes)) });
}
