import type { Services } from '@/services/Services';
import { createMemoryStorage } from '../../support/createMemoryStorage';

export function createTestServices(overrides: Partial<Services> = {}): Services {
    return {
        backendUrl: null,
        dateTimePicker: { presentation: 'dialog', openDialog: jest.fn() },
        files: { shareJsonFile: jest.fn(), pickFile: jest.fn() },
        storage: createMemoryStorage(),
        showToast: jest.fn(),
        ...overrides,
    };
}
