import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import type { NetworkMonitor } from './NetworkMonitor';

export const expoNetworkMonitor: NetworkMonitor = {
    isConnected: async () => (await getNetworkStateAsync()).isConnected ?? true,
    subscribe(listener) {
        let wasConnected: boolean | undefined;
        // Android also emits an event when a connection's capabilities change.
        const subscription = addNetworkStateListener(({ isConnected = true }) => {
            if (isConnected !== wasConnected) {
                wasConnected = isConnected;
                listener(isConnected);
            }
        });
        return () => subscription.remove();
    },
};
