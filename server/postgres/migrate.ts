import { Migrator, sql, type Migration } from 'kysely';
import { connectDatabase } from './connection';
import { createAccountSchema } from './migrations/0001-accounts';
import { createContentSchema } from './migrations/0002-content';
import { createModerationSchema } from './migrations/0003-moderation';
import type { Database } from './schema';

/** Applied in name order. A released migration never changes. */
const MIGRATIONS: Record<string, Migration> = {
    '0001-accounts': { up: createAccountSchema },
    '0002-content': { up: createContentSchema },
    '0003-moderation': { up: createModerationSchema },
};

// In any other encoding, char_length would not count what the app counts.
async function assertUtf8Encoding(database: Database): Promise<void> {
    const { rows } = await sql<{ serverEncoding: string }>`show server_encoding`.execute(database);
    if (rows[0].serverEncoding !== 'UTF8') {
        throw new Error(`The database's encoding is ${rows[0].serverEncoding}; create it with --encoding=UTF8.`);
    }
}

/** Kysely applies pending migrations in one transaction under an advisory lock, so instances can start together. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
    const database = connectDatabase(databaseUrl);
    try {
        await assertUtf8Encoding(database);
        const migrator = new Migrator({ db: database, provider: { getMigrations: async () => MIGRATIONS } });
        const { error } = await migrator.migrateToLatest();
        if (error) {
            throw error;
        }
    } finally {
        await database.destroy();
    }
}
