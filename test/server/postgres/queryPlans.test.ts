import { Client } from 'pg';
import { createPostgresStore } from '../../../server/postgres/postgresStore';
import type { Store } from '../../../server/store/store';
import { seedPosts } from '../../support/seedPosts';
import type { TestDatabase } from '../../support/testDatabase';
import { createMigratedDatabase } from '../support/migratedDatabase';

const ROW_COUNT = 20_000;
const LIMIT = 21;

let database: TestDatabase;
let store: Store;
let postId: string;
let blockerId: string;

function flattenPlan(node) {
    return [node, ...(node.Plans ?? []).flatMap(flattenPlan)];
}

/** Runs EXPLAIN ANALYZE on the one query that `readRows` sends. */
async function explainQuery(readRows: () => Promise<unknown[]>) {
    const querySpy = jest.spyOn(Client.prototype, 'query');
    expect(await readRows()).not.toEqual([]);
    expect(querySpy).toHaveBeenCalledTimes(1);
    const [text, values] = querySpy.mock.calls[0];

    const [row] = await database.query(`explain (analyze, format json) ${text}`, values);
    const nodes = flattenPlan(row['QUERY PLAN'][0].Plan);
    const rowCounts = nodes.map(
        (node) => (node['Actual Rows'] + (node['Rows Removed by Filter'] ?? 0)) * node['Actual Loops'],
    );
    return { indexNames: nodes.map((node) => node['Index Name']), maxRowCount: Math.max(...rowCounts) };
}

async function expectIndexedPage(indexName: string, readRows: () => Promise<unknown[]>) {
    const { indexNames, maxRowCount } = await explainQuery(readRows);
    expect(indexNames).toContain(indexName);
    expect(maxRowCount).toBeLessThanOrEqual(2 * LIMIT);
}

beforeAll(async () => {
    database = await createMigratedDatabase();
    store = createPostgresStore(database.url);
    await seedPosts(database, ROW_COUNT);
    [{ id: postId, author_id: blockerId }] = await database.query('select id, author_id from posts where sequence = 1');
    await database.query(`
        insert into comments (id, post_id, author_id, body)
        select gen_random_uuid(), case when sequence % 4 = 0 then '${postId}' else id end, author_id, 'Text' from posts;
        insert into queue_entries (target_type, target_id, state, queued_at)
        select 'post', id, case when sequence % 10 = 0 then 'open' else 'hidden' end, now() from posts;
        insert into blocks select '${blockerId}', id from members limit 1;
        analyze comments, queue_entries, blocks;
    `);
});

afterEach(() => jest.restoreAllMocks());

afterAll(async () => {
    await store?.close();
    await database?.drop();
});

describe.each([
    ['first', null],
    ['middle', ROW_COUNT / 2],
])('a %s page reads only its own rows, through an index', (_position, lastSequence) => {
    const range = { lastSequence, limit: LIMIT };

    test("a guest's feed", () =>
        expectIndexedPage('posts_by_sequence', () => store.posts.listPage({ status: 'visible' }, range)));

    test("a member's feed", () =>
        expectIndexedPage('posts_by_sequence', () => store.posts.listPage({ status: 'visible', blockerId }, range)));

    test.each(['common', 'topic7', 'rare'])('the tag %s', (tag) =>
        expectIndexedPage('post_tags_by_tag', () => store.posts.listPage({ status: 'visible', tag, blockerId }, range)),
    );

    test('comments', () =>
        expectIndexedPage('comments_by_post', () =>
            store.comments.listPage({ postId, statuses: ['visible', 'deleted'], blockerId }, range),
        ));

    test.each(['open', 'hidden'] as const)('the %s queue', (state) =>
        expectIndexedPage('queue_entries_by_state', () => store.queueEntries.listPage(state, range)),
    );
});
