import { exitWithError, startServer } from './lifecycle';
import { createSmtpMailer } from './mail/smtpMailer';
import { migrateDatabase } from './postgres/migrate';
import { createPostgresStore } from './postgres/postgresStore';
import { readServerSettings } from './settings';

async function main(): Promise<void> {
    const { databaseUrl, smtpUrl, mailFrom, host, port, ...settings } = readServerSettings(process.env);
    await migrateDatabase(databaseUrl);
    const store = createPostgresStore(databaseUrl);
    const mailer = createSmtpMailer(smtpUrl, mailFrom);
    await startServer({ store, mailer, settings, getTime: Date.now }, { host, port });
}

main().catch(exitWithError);
