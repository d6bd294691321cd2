import { randomUUID } from 'node:crypto';
import { MAX_BLOCK_COUNT } from '@contract/limits';
import { findOrCreateAccount } from '../../../server/rules/accounts';
import { generateEmail } from '../../support/apiClient';
import { setUpApiServer, STORE_TYPES } from '../support/apiServer';
import {
    createComment,
    createPost,
    getOutcome,
    listAllItems,
    listComments,
    POST_FIELDS,
    readPost,
    runSequentially,
    sendReport,
    SNAPSHOT,
} from '../support/requests';

describe.each(STORE_TYPES)('accounts on the %s store', (storeType) => {
    const server = setUpApiServer(storeType);

    describe('nicknames', () => {
        async function claimNickname(nickname: string) {
            const member = await server.signIn({ nickname: null });
            return member.put('/me/nickname', { nickname });
        }

        test('a nickname is trimmed and composed', async () => {
            const { body } = await claimNickname(`  ${'갑목'.normalize('NFD')}   A `);
            expect(body.nickname).toBe('갑목 A');
        });

        test.each([
            ['Learner', 'lEARNER'],
            ['Learner', 'Ｌｅａｒｎｅｒ'],
            ['Straße', 'STRASSE'],
            ['갑목', '갑목'.normalize('NFD')],
        ])('%s makes %s taken', async (firstNickname, secondNickname) => {
            await claimNickname(firstNickname);
            expect(await getOutcome(claimNickname(secondNickname))).toBe('409 nicknameTaken');
        });

        test('a nickname with an invisible character is refused', async () => {
            expect(await getOutcome(claimNickname('Lear\u200Bner'))).toBe('400 nicknameInvalid');
        });

        test('a member can change the case of their own nickname', async () => {
            const member = await server.signIn({ nickname: 'learner' });
            expect(await getOutcome(member.put('/me/nickname', { nickname: 'Learner' }))).toBe('200');
        });

        test('a new nickname shows on earlier posts', async () => {
            const author = await server.signIn();
            const post = await createPost(author);
            await author.put('/me/nickname', { nickname: 'Renamed' });
            expect(await readPost(server.guest, post)).toMatchObject({ authorNickname: 'Renamed' });
        });

        test('posts, comments and reports need a nickname', async () => {
            const post = await createPost(await server.signIn());
            const member = await server.signIn({ nickname: null });
            const requests = [
                member.post('/posts', POST_FIELDS),
                member.post(`/posts/${post.id}/comments`, { body: 'Text' }),
                sendReport(member, post),
            ];
            expect(await Promise.all(requests.map(getOutcome))).toEqual(Array(3).fill('403 nicknameRequired'));
        });
    });

    describe('deletion', () => {
        test('it revokes every session', async () => {
            const firstDevice = await server.signIn();
            const secondDevice = await server.signIn({ email: firstDevice.email });
            await firstDevice.delete('/me');
            expect(await getOutcome(secondDevice.get('/me'))).toBe('401 signInRequired');
        });

        test('it removes the member row', async () => {
            const member = await server.signIn();
            await member.delete('/me');
            expect(await server.context.store.members.findByEmail(member.email)).toBeUndefined();
        });

        test("it erases the member's posts", async () => {
            const member = await server.signIn();
            const post = await createPost(member, { tags: ['조후'], chartSnapshot: SNAPSHOT });
            await member.delete('/me');
            expect(await readPost(server.guest, post)).toMatchObject({
                status: 'deleted',
                title: '',
                body: 'Deleted',
                tags: [],
                chartSnapshot: null,
                authorId: null,
            });
        });

        test("it erases the member's comments and corrects the count", async () => {
            const [member, author] = [await server.signIn(), await server.signIn()];
            const post = await createPost(author);
            await createComment(member, post);
            await createComment(author, post, { body: 'Kept' });
            await member.delete('/me');
            expect(await listComments(server.guest, post)).toMatchObject([
                { body: 'Deleted', authorId: null },
                { body: 'Kept' },
            ]);
            expect(await readPost(server.guest, post)).toMatchObject({ commentCount: 1 });
        });

        test('it does not reset the hourly post limit', async () => {
            const member = await server.signIn();
            await runSequentially(5, () => createPost(member));
            await member.delete('/me');
            const newMember = await server.signIn({ email: member.email });
            expect(await getOutcome(newMember.post('/posts', POST_FIELDS))).toBe('429 postRateLimited');
        });
    });

    describe('blocks', () => {
        async function setUpBlock() {
            const [reader, blockedMember] = [await server.signIn(), await server.signIn()];
            await reader.put(`/me/blocks/${blockedMember.id}`);
            return { reader, blockedMember };
        }

        test('a member blocked twice is listed once', async () => {
            const { reader, blockedMember } = await setUpBlock();
            expect(await getOutcome(reader.put(`/me/blocks/${blockedMember.id}`))).toBe('204');
            expect((await reader.get('/me/blocks')).body.items).toEqual([
                { memberId: blockedMember.id, nickname: blockedMember.nickname },
            ]);
        });

        test("a blocked member's posts leave the blocker's feed only", async () => {
            const { reader, blockedMember } = await setUpBlock();
            const post = await createPost(blockedMember);
            expect(await listAllItems(reader, '/posts')).toEqual([]);
            expect(await listAllItems(await server.signIn(), '/posts')).toEqual([post]);
        });

        test("a blocked member's comments are left out", async () => {
            const { reader, blockedMember } = await setUpBlock();
            const post = await createPost(reader);
            await createComment(blockedMember, post);
            const ownComment = await createComment(reader, post);
            expect(await listComments(reader, post)).toEqual([ownComment]);
        });

        test('unblocking brings the posts back', async () => {
            const { reader, blockedMember } = await setUpBlock();
            const post = await createPost(blockedMember);
            await reader.delete(`/me/blocks/${blockedMember.id}`);
            expect(await listAllItems(reader, '/posts')).toEqual([post]);
        });

        test('a deleted account leaves the block list', async () => {
            const { reader, blockedMember } = await setUpBlock();
            await blockedMember.delete('/me');
            expect((await reader.get('/me/blocks')).body.items).toEqual([]);
        });

        test('a full list takes no more', async () => {
            const [member, otherMember] = [await server.signIn(), await server.signIn()];
            await server.context.store.runTransaction((transaction) =>
                runSequentially(MAX_BLOCK_COUNT, async () => {
                    const { id } = await findOrCreateAccount(server.context, transaction, generateEmail());
                    await transaction.blocks.insert({ blockerId: member.id, blockedId: id });
                }),
            );
            expect(await getOutcome(member.put(`/me/blocks/${otherMember.id}`))).toBe('409 blockListFull');
        });

        test('a member cannot block themselves', async () => {
            const member = await server.signIn();
            expect(await getOutcome(member.put(`/me/blocks/${member.id}`))).toBe('403 cannotBlockSelf');
        });

        test('an unknown member cannot be blocked', async () => {
            const member = await server.signIn();
            expect(await getOutcome(member.put(`/me/blocks/${randomUUID()}`))).toBe('404 notFound');
        });
    });
});
