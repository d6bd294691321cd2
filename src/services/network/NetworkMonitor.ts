export interface NetworkMonitor {
    isConnected(): Promise<boolean>;
    /** Calls `listener` when the device gains or loses its connection. Returns the function that unsubscribes. */
    subscribe(listener: (isConnected: boolean) => void): () => void;
}
