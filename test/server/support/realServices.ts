import { startServerProcess, type ServerProcess } from '../../support/serverProcess';
import { startSmtpInbox, type SmtpInbox } from '../../support/smtpInbox';
import { createTestDatabase, type TestDatabase } from '../../support/testDatabase';

/** Gives the enclosing scope a database and an SMTP inbox, and kills the servers started on them when it ends. */
export function setUpRealServices() {
    const servers: ServerProcess[] = [];
    let database: TestDatabase;
    let inbox: SmtpInbox;

    beforeAll(async () => {
        inbox = await startSmtpInbox();
        database = await createTestDatabase();
    });

    afterAll(async () => {
        await Promise.all(servers.map((server) => server.stop('SIGKILL')));
        await inbox.close();
        await database?.drop();
    });

    return {
        get database() {
            return database;
        },
        get inbox() {
            return inbox;
        },
        async startServer(environment: Record<string, string> = {}) {
            const server = await startServerProcess({
                DATABASE_URL: database.url,
                SMTP_URL: inbox.url,
                ...environment,
            });
            servers.push(server);
            return server;
        },
    };
}
