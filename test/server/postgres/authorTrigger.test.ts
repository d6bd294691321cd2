import { randomUUID } from 'node:crypto';
import { createPostgresStore } from '../../../server/postgres/postgresStore';
import type { TestDatabase } from '../../support/testDatabase';
import { createMigratedDatabase } from '../support/migratedDatabase';

const [AUTHOR_ID, OTHER_MEMBER_ID, POST_ID] = [randomUUID(), randomUUID(), randomUUID()];
const INSUFFICIENT_PRIVILEGE = { code: '42501' };

let database: TestDatabase;

/** Runs `statements` in a transaction that is rolled back. */
function runAs(memberId: string, statements: string) {
    return database.query(`begin; set local gidung.acting_member_id = '${memberId}'; ${statements}; rollback`);
}

beforeAll(async () => {
    database = await createMigratedDatabase();
    await database.query(`
        insert into members (id, email) values ('${AUTHOR_ID}', 'a@example.com'), ('${OTHER_MEMBER_ID}', 'b@example.com');
        insert into posts (id, author_id, title, body) values ('${POST_ID}', '${AUTHOR_ID}', 'Title', 'Body');
        insert into comments (id, post_id, author_id, body) values (gen_random_uuid(), '${POST_ID}', '${AUTHOR_ID}', 'Body');
    `);
});

afterAll(() => database?.drop());

describe.each([
    "update posts set title = 'Changed'",
    "update posts set body = 'Changed'",
    "update posts set tags = '{changed}'",
    "update posts set chart_snapshot = '{}'",
    "update posts set status = 'deleted', author_id = null",
    "update comments set body = 'Changed'",
    "update comments set status = 'deleted', author_id = null",
    'delete from comments',
])('direct SQL: %s', (statement) => {
    test('is refused for another member', async () => {
        await expect(runAs(OTHER_MEMBER_ID, statement)).rejects.toMatchObject(INSUFFICIENT_PRIVILEGE);
    });

    test('is refused with no acting member', async () => {
        await expect(database.query(statement)).rejects.toMatchObject(INSUFFICIENT_PRIVILEGE);
    });

    test('is allowed for the author', async () => {
        await expect(runAs(AUTHOR_ID, statement)).resolves.toBeUndefined();
    });
});

describe.each(['posts', 'comments'])('the %s table', (table) => {
    test('not even the author can give a row to another member', async () => {
        const statement = `update ${table} set author_id = '${OTHER_MEMBER_ID}'`;
        await expect(runAs(AUTHOR_ID, statement)).rejects.toMatchObject(INSUFFICIENT_PRIVILEGE);
    });

    test('a deleted row cannot be revived', async () => {
        const statements = `
            update ${table} set status = 'deleted', author_id = null;
            update ${table} set status = 'visible', author_id = '${AUTHOR_ID}'`;
        await expect(runAs(AUTHOR_ID, statements)).rejects.toMatchObject(INSUFFICIENT_PRIVILEGE);
    });

    test('another member can hide a row', async () => {
        await expect(runAs(OTHER_MEMBER_ID, `update ${table} set status = 'hidden'`)).resolves.toBeUndefined();
    });
});

test('another member cannot delete a post row', async () => {
    await expect(runAs(OTHER_MEMBER_ID, 'delete from posts')).rejects.toMatchObject(INSUFFICIENT_PRIVILEGE);
});

test("another member can change a post's comment count", async () => {
    await expect(runAs(OTHER_MEMBER_ID, 'update posts set comment_count = 7')).resolves.toBeUndefined();
});

test('the acting member does not carry over to the next transaction on a pooled connection', async () => {
    const store = createPostgresStore(database.url);
    await store.runTransaction((transaction) => transaction.setActingMember(AUTHOR_ID));
    const update = store.runTransaction((transaction) => transaction.posts.update([POST_ID], { body: 'Changed' }));
    await expect(update.finally(() => store.close())).rejects.toMatchObject(INSUFFICIENT_PRIVILEGE);
});
