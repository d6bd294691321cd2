import { addNetworkStateListener } from 'expo-network';
import { expoNetworkMonitor } from '@/services/network/expoNetworkMonitor';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })) }));

test('the native subscription outlives its last listener, because iOS cannot restart it', () => {
    const unsubscribe = expoNetworkMonitor.subscribe(jest.fn());

    unsubscribe();

    expect(addNetworkStateListener.mock.results[0].value.remove).not.toHaveBeenCalled();
});

test('a listener is called only when the connection changes', () => {
    const listener = jest.fn();
    expoNetworkMonitor.subscribe(listener);
    const [emitNativeEvent] = addNetworkStateListener.mock.lastCall;

    [false, true, true].forEach((isConnected) => emitNativeEvent({ isConnected }));

    expect(listener.mock.calls).toEqual([[false], [true]]);
});
