export function createMemoryTokenStorage() {
    let storedToken: string | null = null;
    return {
        read: async () => storedToken,
        write: async (token: string) => void (storedToken = token),
        remove: async () => void (storedToken = null),
    };
}
