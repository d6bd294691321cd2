import { z } from 'zod';
import { exitWithError, startServer } from '../../server/lifecycle';
import type { Mailer } from '../../server/mail/mailer';
import { migrateDatabase } from '../../server/postgres/migrate';
import { createPostgresStore } from '../../server/postgres/postgresStore';
import { databaseUrlSchema, parseEnvironment, portSchema, readAppSettings } from '../../server/settings';
import { createMemoryStore } from './memory/memoryStore';
import { TEST_LOGINS } from './samples';
import { seedSamples } from './seedSamples';

const devEnvironmentSchema = z.object({
    GIDUNG_PORT: portSchema.default(8081),
    DEV_SERVER_HOST: z.string().default('localhost'),
    DEV_DATABASE_URL: databaseUrlSchema.optional(),
});

const consoleMailer: Mailer = {
    async sendSignInCode({ email, code }) {
        console.log(`Sign-in code for ${email}: ${code}`);
    },
};

async function main(): Promise<void> {
    const variables = parseEnvironment(devEnvironmentSchema, process.env);
    const { GIDUNG_PORT: previewPort, DEV_SERVER_HOST: host, DEV_DATABASE_URL: databaseUrl } = variables;
    const port = previewPort + 1;
    const settings = readAppSettings({
        AUTH_SECRET: 'development secret, never for production',
        PUBLIC_URL: `http://localhost:${port}`,
        WEB_ORIGINS: `http://localhost:${previewPort}`,
        LOG_LEVEL: 'error',
    });
    const store = databaseUrl ? createPostgresStore(databaseUrl) : createMemoryStore();
    const context = { store, mailer: consoleMailer, settings, getTime: Date.now };

    if (databaseUrl) {
        await migrateDatabase(databaseUrl);
        console.log('Store: PostgreSQL at DEV_DATABASE_URL.');
    } else {
        await seedSamples(context);
        console.log('Store: memory, with sample posts. It is emptied on exit; set DEV_DATABASE_URL to keep data.');
        console.log(
            `Test logins: ${Object.values(TEST_LOGINS)
                .map((login) => login.email)
                .join(', ')}.`,
        );
    }
    await startServer(context, { host, port });
    console.log(`Dev server listening at http://${host}:${port}. Sign-in codes for any address are printed here.`);
}

main().catch(exitWithError);
