import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import type { NetworkMonitor } from './NetworkMonitor';

const listeners = new Set<(isConnected: boolean) => void>();
let wasConnected: boolean | undefined;

// Never removed: without a listener, iOS cancels its path monitor, and a cancelled monitor cannot be restarted.
addNetworkStateListener(({ isConnected = true }) => {
    // A switch between Wi-Fi and mobile data also emits an event.
    if (isConnected !== wasConnected) {
        wasConnected = isConnected;
        listeners.forEach((listener) => listener(isConnected));
    }
});

export const expoNetworkMonitor: NetworkMonitor = {
    isConnected: async () => (await getNetworkStateAsync()).isConnected ?? true,
    subscribe(listener) {
        listeners.add(listener);
        return () => void listeners.delete(listener);
    },
};
