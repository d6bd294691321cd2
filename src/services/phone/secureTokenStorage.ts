import * as SecureStore from 'expo-secure-store';
import type { TokenStorage } from '../storage/TokenStorage';

const TOKEN_KEY = 'sessionToken';

// A backup restored on another iPhone does not carry the session with it.
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const secureTokenStorage: TokenStorage = {
    read: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
    write: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
    remove: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
