import type { TokenStorage } from '@/services/storage/TokenStorage';

const TOKEN_KEY = 'sessionToken';

export const localTokenStorage: TokenStorage = {
    read: async () => localStorage.getItem(TOKEN_KEY),
    write: async (token) => localStorage.setItem(TOKEN_KEY, token),
    remove: async () => localStorage.removeItem(TOKEN_KEY),
};
