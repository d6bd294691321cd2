import type { Services } from '@/services/Services';
import { createMemoryStorage } from '../../support/createMemoryStorage';
import { createMemoryTokenStorage } from './createMemoryTokenStorage';
import { createTestNetwork } from './createTestNetwork';

export function createTestServices(overrides: Partial<Services> = {}): Services {
    return {
        backendUrl: null,
        dateTimePicker: { presentation: 'dialog', openDialog: jest.fn() },
        files: { shareJsonFile: jest.fn(), pickFile: jest.fn() },
        network: createTestNetwork(),
        operatorContact: null,
        passkeys: { isSupported: () => true, createCredential: jest.fn(), getCredential: jest.fn() },
        headingSensor: {
            requestPermission: jest.fn(async () => true),
            watchHeading: jest.fn(async () => ({ remove: jest.fn() })),
        },
        storage: createMemoryStorage(),
        tokenStorage: createMemoryTokenStorage(),
        showToast: jest.fn(),
        ...overrides,
    };
}
