import { randomUUID } from 'node:crypto';
import type { MemberClient } from '../../support/apiClient';
import { setUpApiServer, STORE_TYPES } from '../support/apiServer';
import {
    createPost,
    formatOutcome,
    getOutcome,
    listAllItems,
    POST_FIELDS,
    readPost,
    runConcurrently,
    runSequentially,
    SNAPSHOT,
} from '../support/requests';

describe.each(STORE_TYPES)('posts on the %s store', (storeType) => {
    const server = setUpApiServer(storeType);
    let author: MemberClient;
    const sendPost = (fields = {}) => author.post('/posts', { ...POST_FIELDS, ...fields });

    beforeEach(async () => {
        author = await server.signIn();
    });

    describe('publishing', () => {
        test('the reply is the post, with the nickname but not the address of its author', async () => {
            expect(await createPost(author, { tags: ['조후'], chartSnapshot: SNAPSHOT })).toEqual({
                ...POST_FIELDS,
                id: expect.any(String),
                authorId: author.id,
                authorNickname: author.nickname,
                tags: ['조후'],
                chartSnapshot: SNAPSHOT,
                status: 'visible',
                commentCount: 0,
                createdAt: '2027-01-01T00:00:00.000Z',
                editedAt: null,
            });
        });

        test('text that looks like SQL, HTML or an array literal is stored as written', async () => {
            const post = await createPost(author, {
                body: `'); drop table posts; --\n<b>$1 \\ %</b>`,
                tags: ['{a,"b"}', 'null'],
            });
            expect(await readPost(server.guest, post)).toEqual(post);
        });

        test('the longest title and body are accepted when every character is outside the BMP', async () => {
            expect(await getOutcome(sendPost({ title: '𠀀'.repeat(80), body: '😀'.repeat(5000) }))).toBe('201');
        });

        test('a snapshot with a birth date is refused', async () => {
            const chartSnapshot = { ...SNAPSHOT, birthDate: '2000-01-01' };
            expect(await getOutcome(sendPost({ chartSnapshot }))).toBe('400 invalidRequest');
        });
    });

    describe('the feed', () => {
        async function createPostsNewestFirst(count: number, getFields = (_index: number) => ({})) {
            const authors = await runConcurrently(Math.ceil(count / 5), () => server.signIn());
            const posts = await runSequentially(count, (index) =>
                createPost(authors[index % authors.length], getFields(index)),
            );
            return posts.reverse();
        }

        test('an empty feed has no cursor', async () => {
            expect((await server.guest.get('/posts')).body).toEqual({ items: [], nextCursor: null });
        });

        test('a full last page has no cursor', async () => {
            const posts = await createPostsNewestFirst(20);
            expect((await server.guest.get('/posts')).body).toEqual({ items: posts, nextCursor: null });
        });

        test('pages of posts with equal timestamps have no repeat or gap', async () => {
            const posts = await createPostsNewestFirst(45);
            expect(await listAllItems(server.guest, '/posts')).toEqual(posts);
        });

        test("a cursor stays right after a new post and the deletion of the page's last post", async () => {
            const posts = await createPostsNewestFirst(4);
            const lastPostOfPage = await createPost(author);
            await createPostsNewestFirst(19);
            const { nextCursor } = (await server.guest.get('/posts')).body;
            await author.delete(`/posts/${lastPostOfPage.id}`);
            await runSequentially(2, () => createPost(author));
            expect(await listAllItems(server.guest, '/posts', nextCursor)).toEqual(posts);
        });

        test('a tag filter pages through that tag only', async () => {
            const posts = await createPostsNewestFirst(30, (index) => ({ tags: [index % 5 ? '조후' : '신살'] }));
            const expectedPosts = posts.filter((post) => post.tags.includes('조후'));
            expect(await listAllItems(server.guest, '/posts?tag=조후')).toEqual(expectedPosts);
        });

        test('the tag filter follows an edit', async () => {
            const post = await createPost(author, { tags: ['old', 'kept'] });
            await author.patch(`/posts/${post.id}`, { tags: ['kept', 'new'] });
            const feeds = await Promise.all(
                ['old', 'kept', 'NEW'].map((tag) => listAllItems(author, `/posts?tag=${tag}`)),
            );
            expect(feeds.map((posts) => posts.length)).toEqual([0, 1, 1]);
        });
    });

    describe('editing and deleting', () => {
        let post;
        let path: string;

        beforeEach(async () => {
            post = await createPost(author, { tags: ['조후'], chartSnapshot: SNAPSHOT });
            path = `/posts/${post.id}`;
        });

        test('an edit changes the given fields only, and sets editedAt', async () => {
            server.advanceMinutes(5);
            await author.patch(path, { body: 'Edited' });
            expect(await readPost(author, post)).toEqual({
                ...post,
                body: 'Edited',
                editedAt: '2027-01-01T00:05:00.000Z',
            });
        });

        test('the feed shows an edited post as the reply gave it', async () => {
            server.advanceMinutes(800.0125);
            const { body } = await author.patch(path, { body: 'Edited' });
            expect(await listAllItems(author, '/posts')).toEqual([{ ...body, editedAt: '2027-01-01T13:20:00.750Z' }]);
        });

        test('a null snapshot detaches the chart', async () => {
            await author.patch(path, { chartSnapshot: null });
            expect(await readPost(author, post)).toMatchObject({ chartSnapshot: null });
        });

        test('an edit that changes nothing does not mark the post as edited', async () => {
            await author.patch(path, { ...POST_FIELDS, tags: ['조후'], chartSnapshot: SNAPSHOT });
            expect(await readPost(author, post)).toEqual(post);
        });

        test.each(['signIn', 'signInModerator'] as const)(
            'a member from %s can neither edit nor delete it',
            async (signIn) => {
                const otherMember = await server[signIn]();
                expect(await getOutcome(otherMember.patch(path, { body: 'Edited' }))).toBe('403 notAuthor');
                expect(await getOutcome(otherMember.delete(path))).toBe('403 notAuthor');
            },
        );

        test('deleting erases the title, body, tags, snapshot and author', async () => {
            await author.delete(path);
            expect(await readPost(author, post)).toEqual({
                ...post,
                status: 'deleted',
                title: '',
                body: 'Deleted',
                tags: [],
                chartSnapshot: null,
                authorId: null,
                authorNickname: null,
            });
        });

        test('a deleted post leaves the feed', async () => {
            await author.delete(path);
            expect(await listAllItems(author, '/posts')).toEqual([]);
        });

        test('a repeated delete returns the same reply', async () => {
            const [firstReply, secondReply] = await runSequentially(2, () => author.delete(path));
            expect(secondReply.body).toEqual(firstReply.body);
        });

        test('a deleted post cannot be edited', async () => {
            await author.delete(path);
            expect(await getOutcome(author.patch(path, { body: 'Edited' }))).toBe('410 contentDeleted');
        });
    });

    describe('the hourly limit', () => {
        test('the sixth post is refused until the first is an hour old', async () => {
            await createPost(author);
            server.advanceMinutes(20);
            await runSequentially(4, () => createPost(author));
            const response = await sendPost();
            expect([formatOutcome(response), response.headers.get('Retry-After')]).toEqual([
                '429 postRateLimited',
                '2400',
            ]);
        });

        test('posts older than an hour do not count', async () => {
            await runSequentially(5, () => createPost(author));
            server.advanceMinutes(60);
            expect(await getOutcome(sendPost())).toBe('201');
        });

        test('deleted posts count', async () => {
            await runSequentially(5, async () => author.delete(`/posts/${(await createPost(author)).id}`));
            expect(await getOutcome(sendPost())).toBe('429 postRateLimited');
        });
    });

    describe('resending an id', () => {
        const draft = { id: randomUUID(), tags: ['조후'], chartSnapshot: SNAPSHOT };

        test('the same content returns the first post and makes no second', async () => {
            const post = await createPost(author, draft);
            server.advanceMinutes(1);
            expect(await createPost(author, { ...draft, id: draft.id.toUpperCase() })).toEqual(post);
            expect(await listAllItems(author, '/posts')).toEqual([post]);
        });

        test('it neither uses the hourly limit nor is refused by it', async () => {
            await runSequentially(6, () => createPost(author, draft));
            await runSequentially(4, () => createPost(author));
            expect(await getOutcome(sendPost(draft))).toBe('201');
        });

        test('edited text is a conflict, even at the limit, and can follow as an edit', async () => {
            await runSequentially(4, () => createPost(author));
            await createPost(author, draft);
            expect(await getOutcome(sendPost({ ...draft, body: 'Edited' }))).toBe('409 idConflict');
            expect((await author.patch(`/posts/${draft.id}`, { body: 'Edited' })).body.body).toBe('Edited');
        });

        test("another member's id is a conflict that reveals nothing", async () => {
            await createPost(await server.signIn(), draft);
            expect((await sendPost(draft)).body).toEqual({ code: 'idConflict', message: 'That id is already in use.' });
        });

        test('it does not revive a deleted post', async () => {
            await createPost(author, draft);
            await author.delete(`/posts/${draft.id}`);
            expect(await getOutcome(sendPost(draft))).toBe('409 idConflict');
        });
    });
});
