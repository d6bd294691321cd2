import { sql } from 'kysely';
import type { Store, Tables, Transaction } from '../store/store';
import { createAccountTables } from './accountTables';
import { connectDatabase } from './connection';
import { createContentTables } from './contentTables';
import { createExpiringTables } from './expiringTables';
import { createModerationTables } from './moderationTables';
import type { Database } from './schema';

// Keys share 1,024 locks a scope, so that deleting an account with many posts cannot exhaust the lock table.
const LOCK_STRIPE_MASK = 1023;

const TIMEOUTS_MS = {
    statement_timeout: 8000,
    // Enforced by the client, for a network that drops packets silently.
    query_timeout: 9000,
    // Releases the locks of an instance that hangs inside a transaction.
    idle_in_transaction_session_timeout: 10_000,
};

function createTables(database: Database): Tables {
    return {
        ...createAccountTables(database),
        ...createContentTables(database),
        ...createExpiringTables(database),
        ...createModerationTables(database),
    };
}

function createTransaction(database: Database): Transaction {
    return {
        ...createTables(database),
        async acquireLocks(scope, keys) {
            // In ascending order, so that two transactions with overlapping keys cannot deadlock.
            await sql`
                select pg_advisory_xact_lock(hashtext(${scope}), stripe)
                from (
                    select distinct hashtext(key) & ${LOCK_STRIPE_MASK} as stripe
                    from unnest(${keys}::text[]) as key
                    order by stripe
                ) as stripes
            `.execute(database);
        },
        async setActingMember(memberId) {
            await sql`select set_config('gidung.acting_member_id', ${memberId}, true)`.execute(database);
        },
    };
}

export function createPostgresStore(databaseUrl: string): Store {
    const database = connectDatabase(databaseUrl, TIMEOUTS_MS);
    return {
        ...createTables(database),
        runTransaction: (callback) =>
            database
                .transaction()
                // A read that follows a lock must see what the lock's previous holder committed.
                .setIsolationLevel('read committed')
                .execute((transaction) => callback(createTransaction(transaction))),
        async deleteExpired(now) {
            for (const table of ['sessions', 'signInCodes', 'challenges', 'rateEvents'] as const) {
                await database.deleteFrom(table).where('expiresAt', '<=', now).execute();
            }
        },
        async checkConnection() {
            await sql`select 1`.execute(database);
        },
        close: () => database.destroy(),
    };
}
