/** Holds the session token apart from the app's other data. */
export interface TokenStorage {
    read(): Promise<string | null>;
    write(token: string): Promise<void>;
    remove(): Promise<void>;
}
