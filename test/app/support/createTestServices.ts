import type { Services } from '@/services/Services';
import { createMemoryStorage } from '../../support/createMemoryStorage';

export function createTestServices(overrides: Partial<Services> = {}): Services {
    return {
        backendUrl: null,
        storage: createMemoryStorage(),
        showToast: jest.fn(),
        ...overrides,
    };
}
