export function createTestNetwork() {
    const listeners = new Set<(isConnected: boolean) => void>();
    let isConnected = true;
    return {
        isConnected: async () => isConnected,
        subscribe(listener: (isConnected: boolean) => void) {
            listeners.add(listener);
            return () => void listeners.delete(listener);
        },
        setConnected(value: boolean) {
            isConnected = value;
            listeners.forEach((listener) => listener(value));
        },
    };
}
