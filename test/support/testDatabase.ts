import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import { Client } from 'pg';

// Linux packages trust the current user on the socket only; Homebrew and Postgres.app trust them on localhost.
const LOCAL_HOST = process.platform === 'linux' ? '/var/run/postgresql' : 'localhost';

const ADMIN_URL =
    process.env.TEST_DATABASE_URL ||
    `postgres://${encodeURIComponent(userInfo().username)}@${encodeURIComponent(LOCAL_HOST)}/postgres`;

async function runQuery(databaseUrl: string, text: string, values?: unknown[]) {
    const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
    await client.connect();
    try {
        return (await client.query(text, values)).rows;
    } finally {
        await client.end();
    }
}

/** Creates an empty database on the server at TEST_DATABASE_URL. */
export async function createTestDatabase() {
    const name = `gidung_test_${randomBytes(6).toString('hex')}`;
    await runQuery(ADMIN_URL, `create database ${name} template template0 encoding 'UTF8'`).catch((error) => {
        throw new Error(
            `Cannot create a test database: ${error.message || error.code}\n` +
                'Start PostgreSQL and run `sudo -u postgres createuser --createdb "$(whoami)"`, ' +
                'or set TEST_DATABASE_URL to a postgres:// URL whose role has CREATEDB.',
        );
    });
    // Not `new URL`, which refuses libpq's form with an empty host.
    const url = ADMIN_URL.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);

    async function terminateConnections() {
        const text =
            'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user';
        await runQuery(ADMIN_URL, text, [name]);
    }

    return {
        url,
        /** Runs `text` on a new connection, and returns the rows if it is one statement. */
        query: (text: string, values?: unknown[]) => runQuery(url, text, values),
        setConnectionsAllowed: (isAllowed: boolean) =>
            runQuery(ADMIN_URL, `alter database ${name} allow_connections ${isAllowed}`),
        terminateConnections,
        async drop() {
            // Not `with (force)`, which fails on an autovacuum worker unless the role is a superuser.
            await terminateConnections();
            await runQuery(ADMIN_URL, `drop database ${name}`);
        },
    };
}

export type TestDatabase = Awaited<ReturnType<typeof createTestDatabase>>;
