import { randomUUID } from 'node:crypto';
import { HOURLY_LIMITS } from '@contract/limits';
import {
    createApiClient,
    createMemberClient,
    generateEmail,
    requireSuccess,
    signInMember,
    type MemberClient,
    type SignInOptions,
} from '../../support/apiClient';
import type { ServerProcess } from '../../support/serverProcess';
import { setUpRealServices } from '../support/realServices';
import {
    countOutcomes,
    createComment,
    createPost,
    listComments,
    createWrongCode,
    POST_FIELDS,
    readPost,
    runConcurrently,
    runSequentially,
    sendReport,
} from '../support/requests';
import { createSoftwareAuthenticator, PUBLIC_URL } from '../support/softwareAuthenticator';

const services = setUpRealServices();
let servers: ServerProcess[];

// Consecutive indexes alternate between the two processes.
const connectGuest = (index: number) => createApiClient(servers[index % 2].url);
const connectMember = (member: MemberClient, index: number) => createMemberClient(servers[index % 2].url, member.token);
const signIn = (options?: SignInOptions) => signInMember(servers[0].url, services.inbox, options);

function signInMembers(count: number, options?: SignInOptions) {
    return runConcurrently(count, async (index) => connectMember(await signIn(options), index));
}

async function signInModerator() {
    const moderator = await signIn();
    await services.database.query("update members set role = 'moderator' where id = $1", [moderator.id]);
    return moderator;
}

async function requestCode() {
    const email = generateEmail();
    await connectGuest(0).post('/auth/email/request', { email });
    return { email, code: services.inbox.getLatestCode(email) };
}

beforeAll(async () => {
    servers = await runConcurrently(2, () => services.startServer({ PUBLIC_URL }));
});

describe('simultaneous requests to two server processes', () => {
    test('of 20 posts by one member exactly 5 are stored', async () => {
        const author = await signIn();
        const responses = await runConcurrently(20, (index) =>
            connectMember(author, index).post('/posts', POST_FIELDS),
        );
        expect(countOutcomes(responses)).toEqual({ '201': 5, '429 postRateLimited': 15 });
        expect(await services.database.query('select from posts where author_id = $1', [author.id])).toHaveLength(5);
    });

    test('of 40 comments by one member exactly 30 are accepted', async () => {
        const author = await signIn();
        const path = `/posts/${(await createPost(author)).id}/comments`;
        const responses = await runConcurrently(40, (index) =>
            connectMember(author, index).post(path, { body: 'Text' }),
        );
        expect(countOutcomes(responses)).toEqual({ '201': 30, '429 commentRateLimited': 10 });
    });

    test('3 reports hide the post every time', async () => {
        const authors = await signInMembers(3);
        const reporters = await signInMembers(3);
        const responses = await runSequentially(15, async (index) => {
            const post = await createPost(authors[index % 3]);
            await Promise.all(reporters.map((reporter) => sendReport(reporter, post)));
            return connectGuest(index).get(`/posts/${post.id}`);
        });
        expect(countOutcomes(responses)).toEqual({ '403 contentHidden': 15 });
    });

    test('20 reports by one member count once', async () => {
        const post = await createPost(await signIn());
        const reporter = await signIn();
        const responses = await runConcurrently(20, (index) => sendReport(connectMember(reporter, index), post));
        expect(countOutcomes(responses)).toEqual({ '201': 20 });
        expect(await services.database.query('select from reports where target_id = $1', [post.id])).toHaveLength(1);
    });

    test('20 comments by different members give a count of 20', async () => {
        const commenters = await signInMembers(20);
        const post = await createPost(commenters[0]);
        await Promise.all(commenters.map((commenter) => createComment(commenter, post)));
        expect(await readPost(connectGuest(0), post)).toMatchObject({ commentCount: 20 });
    });

    test('of 20 claims of a nickname one wins', async () => {
        const members = await signInMembers(20, { nickname: null });
        const responses = await Promise.all(members.map((member) => member.put('/me/nickname', { nickname: '갑목' })));
        expect(countOutcomes(responses)).toEqual({ '200': 1, '409 nicknameTaken': 19 });
    });

    test('20 sends of one post id all return the same post', async () => {
        const author = await signIn();
        const id = randomUUID();
        const posts = await runConcurrently(20, (index) => createPost(connectMember(author, index), { id }));
        expect(posts).toEqual(Array(20).fill(await readPost(author, { id })));
    });

    test('20 sends of one comment id store one comment', async () => {
        const author = await signIn();
        const post = await createPost(author);
        const id = randomUUID();
        await runConcurrently(20, (index) => createComment(connectMember(author, index), post, { id }));
        expect(await listComments(author, post)).toHaveLength(1);
    });

    test('of 10 members who send the same post id one wins', async () => {
        const fields = { ...POST_FIELDS, id: randomUUID() };
        const members = await signInMembers(10);
        const responses = await Promise.all(members.map((member) => member.post('/posts', fields)));
        expect(countOutcomes(responses)).toEqual({ '201': 1, '409 idConflict': 9 });
    });

    test('of 20 uses of a code one signs in', async () => {
        const credentials = await requestCode();
        const responses = await runConcurrently(20, (index) =>
            connectGuest(index).post('/auth/email/verify', credentials),
        );
        expect(countOutcomes(responses)).toEqual({ '200': 1, '400 codeExpired': 19 });
    });

    test('of 20 wrong codes only 5 are compared', async () => {
        const { email, code } = await requestCode();
        const credentials = { email, code: createWrongCode(code) };
        const responses = await runConcurrently(20, (index) =>
            connectGuest(index).post('/auth/email/verify', credentials),
        );
        expect(countOutcomes(responses)).toEqual({ '400 codeWrong': 5, '400 codeExhausted': 15 });
    });

    test('20 code requests for one address send only the hourly limit', async () => {
        const email = generateEmail();
        await runConcurrently(20, (index) => connectGuest(index).post('/auth/email/request', { email }));
        const messages = services.inbox.messages.filter((message) => message.recipient === email);
        expect(messages).toHaveLength(HOURLY_LIMITS.signInMails);
    });

    test('of 20 uses of a passkey assertion one signs in', async () => {
        const member = await signIn();
        const authenticator = createSoftwareAuthenticator();
        const creationOptions = await requireSuccess(member.post('/me/passkeys/options'));
        await member.post('/me/passkeys', { credential: authenticator.createCredential(creationOptions) });
        const credential = authenticator.createAssertion(await requireSuccess(member.post('/auth/passkey/options')));
        const responses = await runConcurrently(20, (index) =>
            connectGuest(index).post('/auth/passkey/verify', { credential }),
        );
        expect(countOutcomes(responses)).toEqual({ '200': 1, '400 passkeyRejected': 19 });
    });

    test('comments sent during account deletion are refused or erased', async () => {
        const post = await createPost(await signIn());
        const member = await signIn();
        const responses = await runConcurrently(20, (index) => {
            const client = connectMember(member, index);
            return index === 7 ? client.delete('/me') : client.post(`/posts/${post.id}/comments`, { body: 'Text' });
        });
        expect(responses.filter(({ status }) => ![201, 204, 401].includes(status))).toEqual([]);
        expect(await readPost(connectGuest(0), post)).toMatchObject({ commentCount: 0 });
    });

    test('posts sent during account deletion are refused or erased', async () => {
        const member = await signIn();
        const fields = { ...POST_FIELDS, body: randomUUID() };
        const responses = await runConcurrently(6, (index) => {
            const client = connectMember(member, index);
            return index === 2 ? client.delete('/me') : client.post('/posts', fields);
        });
        expect(responses.filter(({ status }) => ![201, 204, 401].includes(status))).toEqual([]);
        expect(await services.database.query('select from posts where body = $1', [fields.body])).toEqual([]);
    });

    test.each([
        ['commented on', (member, post) => createComment(member, post)],
        ['reported', (member, post) => requireSuccess(sendReport(member, post))],
        ['blocked', (member, post) => requireSuccess(member.put(`/me/blocks/${post.authorId}`))],
    ])('members who %s each other delete their accounts without a deadlock', async (_description, respondToPost) => {
        const memberPairs = await runConcurrently(4, async () => {
            const [firstMember, secondMember] = await signInMembers(2);
            await respondToPost(firstMember, await createPost(secondMember));
            await respondToPost(secondMember, await createPost(firstMember));
            return [firstMember, secondMember];
        });
        const responses = await Promise.all(memberPairs.flat().map((member) => member.delete('/me')));
        expect(countOutcomes(responses)).toEqual({ '204': 8 });
    });

    test('edits sent while a moderator hides the post leave it hidden', async () => {
        const [author, moderator] = [await signIn(), await signInModerator()];
        const post = await createPost(author);
        const responses = await runConcurrently(10, (index) =>
            index === 3
                ? moderator.post(`/moderation/post/${post.id}/hide`)
                : connectMember(author, index).patch(`/posts/${post.id}`, { body: `Edit ${index}` }),
        );
        expect(responses.filter(({ status }) => ![200, 204, 403].includes(status))).toEqual([]);
        expect(await readPost(moderator, post)).toMatchObject({ status: 'hidden' });
    });

    test('of the comments sent during a ban, each is either stored or refused as banned', async () => {
        const [member, moderator] = [await signIn(), await signInModerator()];
        const post = await createPost(moderator);
        const responses = await runConcurrently(11, (index) =>
            index === 3
                ? moderator.post(`/members/${member.id}/ban`)
                : connectMember(member, index).post(`/posts/${post.id}/comments`, { body: 'Text' }),
        );
        const refusedCount = countOutcomes(responses)['403 banned'] ?? 0;
        expect(await listComments(moderator, post)).toHaveLength(10 - refusedCount);
    });
});
