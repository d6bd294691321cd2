import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import { DatabaseError, Pool, TypeOverrides, types, type PoolConfig } from 'pg';
import { StoreUnavailableError } from '../store/store';
import type { Database, Schema } from './schema';

const CONNECTION_TIMEOUT_MS = 5000;

// SQLSTATE classes for connection exceptions, insufficient resources and operator intervention, the idle transaction
// timeout, and a write to a primary that became read-only in a failover.
const UNAVAILABLE_SQLSTATE = /^(08|53|57|25P03|25006)/;

function createTypeParsers(): TypeOverrides {
    const parsers = new TypeOverrides();
    parsers.setTypeParser(types.builtins.INT8, Number);
    parsers.setTypeParser(types.builtins.TIMESTAMPTZ, (text) => new Date(text).toISOString());
    return parsers;
}

function throwUnavailable(error: NodeJS.ErrnoException): never {
    throw new StoreUnavailableError(`PostgreSQL is unavailable: ${error.message || error.code}`);
}

/** Wraps a pooled client so that a lost connection rejects with `StoreUnavailableError` and is never reused. */
async function acquireClient(pool: Pool): Promise<PostgresPoolClient> {
    const client = await pool.connect().catch(throwUnavailable);
    let isBroken = false;

    function runQuery(text: string, values: unknown[]) {
        return client.query(text, values).catch((error: Error) => {
            if (error instanceof DatabaseError && !UNAVAILABLE_SQLSTATE.test(error.code ?? '')) {
                throw error;
            }
            isBroken = true;
            return throwUnavailable(error);
        });
    }

    // The cast omits the overload of `query` for cursors, which the store does not use.
    return { query: runQuery, release: () => client.release(isBroken) } as unknown as PostgresPoolClient;
}

export function connectDatabase(databaseUrl: string, poolConfig: PoolConfig = {}): Database {
    const pool = new Pool({
        connectionString: databaseUrl,
        connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
        application_name: 'gidung',
        types: createTypeParsers(),
        ...poolConfig,
    });
    // An 'error' event with no listener ends the process. The pool replaces the client, and queries reject anyway.
    pool.on('error', () => {});
    pool.on('connect', (client) => client.on('error', () => {}));

    return new Kysely<Schema>({
        dialect: new PostgresDialect({ pool: { connect: () => acquireClient(pool), end: () => pool.end() } }),
        plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
    });
}
