import type { AccountTables } from './accountTables';
import type { ContentTables } from './contentTables';
import type { ExpiringTables } from './expiringTables';
import type { ModerationTables } from './moderationTables';

/** Reads and writes, with no rule in them. Instants are ISO 8601 strings in UTC, which sort chronologically. */
export type Tables = AccountTables & ContentTables & ExpiringTables & ModerationTables;

type ReadMethodName = `find${string}` | `list${string}`;

/** The `find…` and `list…` methods of each table. Writes need a transaction. */
export type ReadonlyTables = { [Name in keyof Tables]: Pick<Tables[Name], keyof Tables[Name] & ReadMethodName> };

/** To rule out deadlocks, a transaction locks each scope at most once, and in this order. */
type LockScope = 'network' | 'account' | 'accountDeletion' | 'nickname' | 'credential' | 'contentId' | 'post';

export interface Transaction extends Tables {
    /** Waits for exclusive locks on `keys`, and holds them until the transaction ends. */
    acquireLocks(scope: LockScope, keys: string[]): Promise<void>;
    /** Names the member on whose behalf the transaction changes content. */
    setActingMember(memberId: string): Promise<void>;
}

export interface Store extends ReadonlyTables {
    /** Commits when `callback` resolves and rolls back when it rejects. */
    runTransaction<Result>(callback: (transaction: Transaction) => Promise<Result>): Promise<Result>;
    /** Deletes the sessions, codes, challenges and rate events that expired by `now`. */
    deleteExpired(now: string): Promise<void>;
    checkConnection(): Promise<void>;
    close(): Promise<void>;
}

/** A store method rejects with this when a later retry may succeed. */
export class StoreUnavailableError extends Error {
    override name = 'StoreUnavailableError';
}
