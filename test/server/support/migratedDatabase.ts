import { migrateDatabase } from '../../../server/postgres/migrate';
import { createTestDatabase, type TestDatabase } from '../../support/testDatabase';

export async function createMigratedDatabase(): Promise<TestDatabase> {
    const database = await createTestDatabase();
    await migrateDatabase(database.url);
    return database;
}
