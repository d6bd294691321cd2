import { migrateDatabase } from '../../../server/postgres/migrate';
import { createTestDatabase, type TestDatabase } from '../../support/testDatabase';
import { runConcurrently } from '../support/requests';

let database: TestDatabase;

beforeEach(async () => {
    database = await createTestDatabase();
});

afterEach(() => database?.drop());

test('instances that start together on an empty database all succeed', async () => {
    await runConcurrently(5, () => migrateDatabase(database.url));
    expect(await database.query('select from posts')).toEqual([]);
});

test('a schema from a newer release is refused', async () => {
    await migrateDatabase(database.url);
    await database.query("insert into kysely_migration values ('9999-newer', '2100-01-01T00:00:00.000Z')");
    await expect(migrateDatabase(database.url)).rejects.toThrow('9999-newer');
});
