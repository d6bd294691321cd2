import type { TestDatabase } from './testDatabase';

const MEMBER_COUNT = 1000;
const PILLAR = { stem: 4, branch: 6 };
const CHART_SNAPSHOT = { gender: 'male', pillars: { year: PILLAR, month: PILLAR, day: PILLAR, hour: PILLAR } };

/**
 * Fills a migrated, empty database with members and `postCount` posts. Every post has the tag "common" and one of
 * "topic0" to "topic49"; one in 997 also has "rare". One in 3 has a chart, and one in 97 is hidden.
 */
export async function seedPosts(database: TestDatabase, postCount: number): Promise<void> {
    await database.query(`
        insert into members (id, email, nickname, nickname_key)
        select gen_random_uuid(), n || '@example.com', 'Example ' || n, 'example ' || n
        from generate_series(1, ${MEMBER_COUNT}) as n;

        insert into posts (id, author_id, title, body, tags, chart_snapshot, status)
        select
            gen_random_uuid(),
            (array(select id from members))[n % ${MEMBER_COUNT} + 1],
            '예시 질문 ' || n,
            repeat('월지와 일간의 관계를 묻는 예시입니다. ', n % 20 + 1),
            array_remove(array['common', 'topic' || n % 50, case when n % 997 = 0 then 'rare' end], null),
            case when n % 3 = 0 then '${JSON.stringify(CHART_SNAPSHOT)}'::jsonb end,
            case when n % 97 = 0 then 'hidden' else 'visible' end
        from generate_series(1, ${postCount}) as n;
    `);
    await database.query('vacuum analyze members, posts, post_tags');
}
