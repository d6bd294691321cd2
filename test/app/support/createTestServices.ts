import type { Services } from '@/services/Services';
import { createMemoryStorage } from '../../support/createMemoryStorage';

export function createTestServices(overrides: Partial<Services> = {}): Services {
    return {
        backendUrl: null,
        dateTimePicker: { presentation: 'dialog', openDialog: jest.fn() },
        storage: createMemoryStorage(),
        showToast: jest.fn(),
        ...overrides,
    };
}
