import { setRole } from '../../../server/rules/accounts';
import type { MemberClient } from '../../support/apiClient';
import { setUpApiServer, STORE_TYPES } from '../support/apiServer';
import { createComment, createPost, getOutcome, listAllItems, POST_FIELDS, sendReport } from '../support/requests';

describe.each(STORE_TYPES)('bans on the %s store', (storeType) => {
    const server = setUpApiServer(storeType);
    let member: MemberClient;
    let moderator: MemberClient;
    const banMember = () => moderator.post(`/members/${member.id}/ban`);
    const listBans = () => listAllItems(moderator, '/moderation/bans');

    beforeEach(async () => {
        [member, moderator] = await Promise.all([server.signIn(), server.signInModerator()]);
    });

    test('every write by a banned member is refused, on the token that they already have', async () => {
        const post = await createPost(member);
        const comment = await createComment(member, post);
        const otherPost = await createPost(moderator);
        await banMember();
        const requests = [
            member.post('/posts', POST_FIELDS),
            member.patch(`/posts/${post.id}`, { body: 'Edited' }),
            member.delete(`/posts/${post.id}`),
            member.post(`/posts/${post.id}/comments`, { body: 'Text' }),
            member.patch(`/comments/${comment.id}`, { body: 'Edited' }),
            member.delete(`/comments/${comment.id}`),
            member.put('/me/nickname', { nickname: 'Renamed' }),
            sendReport(member, otherPost),
        ];
        expect(await Promise.all(requests.map(getOutcome))).toEqual(requests.map(() => '403 banned'));
    });

    test('a banned member can read', async () => {
        const post = await createPost(moderator);
        await banMember();
        expect(await listAllItems(member, '/posts')).toEqual([post]);
    });

    test('a member banned twice is listed once', async () => {
        await banMember();
        expect(await getOutcome(banMember())).toBe('204');
        expect(await listBans()).toEqual([
            { memberId: member.id, nickname: member.nickname, createdAt: '2027-01-01T00:00:00.000Z' },
        ]);
    });

    test('lifting a ban lets the member write again', async () => {
        await banMember();
        await moderator.delete(`/members/${member.id}/ban`);
        expect(await getOutcome(member.post('/posts', POST_FIELDS))).toBe('201');
    });

    test('a moderator cannot be banned', async () => {
        expect(await getOutcome(moderator.post(`/members/${moderator.id}/ban`))).toBe('403 cannotBanModerator');
    });

    test('every moderation route refuses a member whose role was removed after sign-in', async () => {
        const post = await createPost(member);
        await setRole(server.context.store, moderator.email, 'member');
        const requests = [
            moderator.get('/moderation/reports'),
            moderator.get('/moderation/bans'),
            moderator.post(`/moderation/post/${post.id}/hide`),
            moderator.post(`/moderation/post/${post.id}/restore`),
            moderator.post(`/members/${member.id}/ban`),
            moderator.delete(`/members/${member.id}/ban`),
        ];
        expect(await Promise.all(requests.map(getOutcome))).toEqual(requests.map(() => '403 notModerator'));
    });

    describe('after the banned member deletes the account', () => {
        async function signUpAgain() {
            const newMember = await server.signIn({ email: member.email });
            return (await newMember.get('/me')).body;
        }

        beforeEach(async () => {
            await banMember();
            await member.delete('/me');
        });

        test('the ban is listed without a nickname', async () => {
            expect(await listBans()).toMatchObject([{ memberId: member.id, nickname: null }]);
        });

        test('a new account with the same address is banned', async () => {
            const newMember = await signUpAgain();
            expect(newMember.id).not.toBe(member.id);
            expect(newMember.banned).toBe(true);
        });

        test('the ban can still be lifted', async () => {
            await moderator.delete(`/members/${member.id}/ban`);
            expect(await signUpAgain()).toMatchObject({ banned: false });
        });
    });
});
