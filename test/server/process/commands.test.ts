import { migrateDatabase } from '../../../server/postgres/migrate';
import { createApiClient, signInMember, type ApiClient, type MemberClient } from '../../support/apiClient';
import { findFreePort } from '../../support/freePort';
import { spawnCommand, spawnScript } from '../../support/scriptProcess';
import { createServerEnvironment } from '../../support/serverProcess';
import { waitUntil } from '../../support/waitUntil';
import { setUpRealServices } from '../support/realServices';

const services = setUpRealServices();

test('the server stops with the name of each missing setting', async () => {
    const server = spawnScript('server/main.ts', { AUTH_SECRET: '' });
    expect(await server.waitForExit()).toBe(1);
    expect(
        server
            .getOutput()
            .match(/(?<=Missing setting )\w+/g)!
            .sort(),
    ).toEqual(['AUTH_SECRET', 'DATABASE_URL', 'MAIL_FROM', 'PORT', 'PUBLIC_URL', 'SMTP_URL']);
});

test('the server deletes expired rows when it starts', async () => {
    const { database } = services;
    const listKeys = () => database.query("select key from rate_events where key in ('expired', 'unexpired')");
    await migrateDatabase(database.url);
    await database.query(`
        insert into rate_events (id, key, expires_at)
        values (gen_random_uuid(), 'expired', '2000-01-01'), (gen_random_uuid(), 'unexpired', '2200-01-01')
    `);
    await services.startServer();
    await waitUntil(async () => (await listKeys()).length < 2);
    expect(await listKeys()).toEqual([{ key: 'unexpired' }]);
});

test('SIGTERM to `npm run server` drains the server', async () => {
    const environment = await createServerEnvironment({
        DATABASE_URL: services.database.url,
        SMTP_URL: services.inbox.url,
        PATH: process.env.PATH!,
        LOG_LEVEL: 'info',
    });
    const npmProcess = spawnCommand('npm', ['run', '--no-update-notifier', 'server'], environment);
    await npmProcess.waitUntilHealthy(environment.PUBLIC_URL);
    expect(await npmProcess.stop('SIGTERM')).toBe(0);
    expect(npmProcess.getOutput()).toContain('Draining');
});

describe('the moderator command', () => {
    let member: MemberClient;

    async function runCommand(...commandArguments: string[]) {
        const command = spawnScript('tools/moderator.ts', { DATABASE_URL: services.database.url }, commandArguments);
        return { exitCode: await command.waitForExit(), output: command.getOutput() };
    }

    beforeAll(async () => {
        member = await signInMember((await services.startServer()).url, services.inbox);
    });

    test('it grants and removes the role of a signed-in member', async () => {
        await runCommand('grant', member.email.toUpperCase());
        expect((await member.get('/me')).body.role).toBe('moderator');
        await runCommand('remove', member.email);
        expect((await member.get('/me')).body.role).toBe('member');
    });

    test('it fails for an unknown address', async () => {
        expect(await runCommand('grant', 'unknown@example.com')).toEqual({
            exitCode: 1,
            output: expect.stringContaining('No account has the address unknown@example.com'),
        });
    });
});

describe('the dev entry', () => {
    let devServer: ReturnType<typeof spawnScript>;
    let previewOrigin: string;
    let guest: ApiClient;

    async function startDevServer(environment = {}) {
        const port = await findFreePort();
        const url = `http://localhost:${port}`;
        previewOrigin = `http://localhost:${port - 1}`;
        guest = createApiClient(url, { Origin: previewOrigin });
        devServer = spawnScript('dev/server/main.ts', { GIDUNG_PORT: String(port - 1), ...environment });
        await devServer.waitUntilHealthy(url);
    }

    describe('with no settings', () => {
        beforeAll(() => startDevServer());
        afterAll(() => devServer.stop('SIGKILL'));

        test('it serves sample posts from memory', async () => {
            expect((await guest.get('/posts')).body.items).toHaveLength(5);
            expect(devServer.getOutput()).toContain('Store: memory');
        });

        test("it allows the browser preview's origin", async () => {
            expect((await guest.get('/posts')).headers.get('Access-Control-Allow-Origin')).toBe(previewOrigin);
        });

        test('the printed code signs in the test moderator', async () => {
            const email = 'moderator@example.com';
            const findPrintedCode = () => /\d{8}$/m.exec(devServer.getOutput())?.[0];
            await guest.post('/auth/email/request', { email });
            await waitUntil(() => findPrintedCode() !== undefined);
            const { body } = await guest.post('/auth/email/verify', { email, code: findPrintedCode() });
            expect(body.member.role).toBe('moderator');
        });
    });

    describe('with DEV_DATABASE_URL', () => {
        beforeAll(() => startDevServer({ DEV_DATABASE_URL: services.database.url }));
        afterAll(() => devServer.stop('SIGKILL'));

        test('it uses PostgreSQL and writes no samples', async () => {
            expect((await guest.get('/posts')).body.items).toEqual([]);
            expect(devServer.getOutput()).toContain('Store: PostgreSQL');
        });
    });
});
