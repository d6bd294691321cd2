// Runs server/main.ts on a new PostgreSQL database and a loopback SMTP server, until Playwright sends SIGTERM.

import { createServer } from 'node:http';
import { startServerProcess } from '../../support/serverProcess';
import { type SmtpInbox, startSmtpInbox } from '../../support/smtpInbox';
import { createTestDatabase } from '../../support/testDatabase';
import { CONTROL_PORT, PREVIEW_PORT, SERVER_PORT } from './ports';

const SMTP_PORT = CONTROL_PORT + 1;

/** Tests run in other processes, so they read the inbox and the database's address over HTTP. */
function startControlServer(inbox: SmtpInbox, databaseUrl: string) {
    return createServer((request, response) => {
        const recipient = new URL(request.url, 'http://localhost').searchParams.get('recipient');
        try {
            response.end(JSON.stringify({ databaseUrl, code: recipient && inbox.getLatestCode(recipient) }));
        } catch (error) {
            response.writeHead(404).end(JSON.stringify(error.message));
        }
    }).listen(CONTROL_PORT, '127.0.0.1');
}

async function main() {
    const stopSignal = new Promise((resolve) => process.on('SIGTERM', resolve));
    const database = await createTestDatabase();
    try {
        const inbox = await startSmtpInbox(SMTP_PORT);
        const server = await startServerProcess({
            DATABASE_URL: database.url,
            SMTP_URL: inbox.url,
            PORT: String(SERVER_PORT),
            WEB_ORIGINS: `http://localhost:${PREVIEW_PORT}`,
            // Every test signs in from the loopback address.
            SIGN_IN_LIMIT_PER_IP: '10000',
        });
        const controlServer = startControlServer(inbox, database.url);
        await stopSignal;
        controlServer.close();
        await Promise.all([server.stop(), inbox.close()]);
    } finally {
        await database.drop();
    }
}

main().catch((error) => {
    console.error(error);
    process.exit(1);
});
