import { Client } from 'pg';
import { createApiClient, createMemberClient, signInMember, type MemberClient } from '../../support/apiClient';
import type { ServerProcess } from '../../support/serverProcess';
import { waitUntil } from '../../support/waitUntil';
import { setUpRealServices } from '../support/realServices';
import {
    createComment,
    createPost,
    getOutcome,
    listComments,
    POST_FIELDS,
    readPost,
    runConcurrently,
    runSequentially,
} from '../support/requests';

const services = setUpRealServices();
const signIn = (server: ServerProcess) => signInMember(server.url, services.inbox);

/** Sends a post that stays inside its transaction, waiting on a table lock, until `releaseLock` is called. */
async function sendBlockedPost(author: MemberClient) {
    const client = new Client(services.database.url);
    await client.connect();
    await client.query('begin; lock table posts in exclusive mode');
    const outcome = getOutcome(author.post('/posts', POST_FIELDS));
    const findBlockedPid = async () =>
        (
            await client.query(
                'select pid from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))',
            )
        ).rows[0]?.pid;
    await waitUntil(async () => (await findBlockedPid()) !== undefined);
    return { outcome, backendPid: await findBlockedPid(), releaseLock: () => client.end() };
}

describe('stopping the server', () => {
    test('SIGTERM finishes the request in progress, then exits with 0', async () => {
        const server = await services.startServer();
        const { outcome, releaseLock } = await sendBlockedPost(await signIn(server));
        const exitCode = server.stop('SIGTERM');
        await waitUntil(() => server.getOutput().includes('Draining'));
        await releaseLock();
        expect([await outcome, await exitCode]).toEqual(['201', 0]);
    });

    test('SIGKILL under writes loses nothing acknowledged and leaves no half write', async () => {
        const server = await services.startServer();
        const members = await runConcurrently(8, () => signIn(server));
        const post = await createPost(members[0]);
        const acknowledgedComments: object[] = [];
        const writers = members.map((member) =>
            runSequentially(30, async () => {
                acknowledgedComments.push(await createComment(member, post));
                if (acknowledgedComments.length === 40) {
                    await server.stop('SIGKILL');
                }
            }),
        );
        await Promise.allSettled(writers);

        const reader = createMemberClient((await services.startServer()).url, members[0].token);
        const storedComments = await listComments(reader, post);
        expect(await server.waitForExit()).toBeNull();
        expect(storedComments).toEqual(expect.arrayContaining(acknowledgedComments));
        expect(await readPost(reader, post)).toMatchObject({ commentCount: storedComments.length });
    });
});

describe('losing the database', () => {
    let server: ServerProcess;

    beforeAll(async () => {
        server = await services.startServer();
    });

    test('requests get 503 while connections are refused, and succeed afterwards', async () => {
        const member = await signIn(server);
        const guest = createApiClient(server.url);
        const sendRequests = () =>
            Promise.all(
                [guest.get('/health'), guest.get('/posts'), member.post('/posts', POST_FIELDS)].map(getOutcome),
            );

        await services.database.setConnectionsAllowed(false);
        await services.database.terminateConnections();
        const outcomesDuringOutage = await sendRequests();
        await services.database.setConnectionsAllowed(true);

        expect(outcomesDuringOutage).toEqual(Array(3).fill('503 serviceUnavailable'));
        expect(await sendRequests()).toEqual(['200', '200', '201']);
    });

    test('a connection that drops inside a transaction gives 503, and a retry succeeds', async () => {
        const member = await signIn(server);
        const { outcome, backendPid, releaseLock } = await sendBlockedPost(member);
        await services.database.query('select pg_terminate_backend($1)', [backendPid]);
        expect(await outcome.finally(releaseLock)).toBe('503 serviceUnavailable');
        expect(await getOutcome(member.post('/posts', POST_FIELDS))).toBe('201');
    });
});
