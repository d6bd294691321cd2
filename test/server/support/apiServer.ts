import { createMemoryStore } from '../../../dev/server/memory/memoryStore';
import { buildApp } from '../../../server/app';
import { createPostgresStore } from '../../../server/postgres/postgresStore';
import { setRole } from '../../../server/rules/accounts';
import type { Context } from '../../../server/rules/context';
import { readAppSettings } from '../../../server/settings';
import { createApiClient, signInMember, type SignInOptions } from '../../support/apiClient';
import type { TestDatabase } from '../../support/testDatabase';
import { createMigratedDatabase } from './migratedDatabase';
import { PUBLIC_URL } from './softwareAuthenticator';

export const STORE_TYPES = ['memory', 'PostgreSQL'] as const;

const START_TIME = Date.parse('2027-01-01T00:00:00Z');

// Not TRUNCATE, which syncs a new file for every table and index.
const DELETE_ALL_ROWS = `
    alter table posts disable trigger require_author_on_delete;
    alter table comments disable trigger require_author_on_delete;
    delete from comments; delete from posts; delete from members; delete from reports; delete from queue_entries;
    delete from bans; delete from sign_in_codes; delete from challenges; delete from rate_events;
    alter table posts enable trigger require_author_on_delete;
    alter table comments enable trigger require_author_on_delete;
`;

/** Serves the API in this process for the enclosing `describe`. Each test gets an empty store and a stopped clock. */
export function setUpApiServer(storeType: (typeof STORE_TYPES)[number], environment: Record<string, string> = {}) {
    const codesByEmail = new Map<string, string>();
    const inbox = { getLatestCode: (email: string) => codesByEmail.get(email)! };
    let time = START_TIME;
    let database: TestDatabase | undefined;
    let url: string;

    const context: Context = {
        store: createMemoryStore(),
        mailer: {
            async sendSignInCode({ email, code }) {
                codesByEmail.set(email, code);
            },
        },
        settings: readAppSettings({ AUTH_SECRET: 'x'.repeat(32), PUBLIC_URL, LOG_LEVEL: 'error', ...environment }),
        getTime: () => time,
    };
    const app = buildApp(context);

    beforeAll(async () => {
        if (storeType === 'PostgreSQL') {
            database = await createMigratedDatabase();
            context.store = createPostgresStore(database.url);
        }
        url = await app.listen({ host: '127.0.0.1', port: 0 });
    });

    beforeEach(async () => {
        time = START_TIME;
        if (database) {
            await database.query(DELETE_ALL_ROWS);
        } else {
            context.store = createMemoryStore();
        }
    });

    afterAll(async () => {
        await app.close();
        await context.store.close();
        await database?.drop();
    });

    const signIn = (options?: SignInOptions) => signInMember(url, inbox, options);

    return {
        getLatestCode: inbox.getLatestCode,
        context,
        signIn,
        get url() {
            return url;
        },
        get guest() {
            return createApiClient(url);
        },
        get database() {
            return database!;
        },
        async signInModerator() {
            const moderator = await signIn();
            await setRole(context.store, moderator.email, 'moderator');
            return moderator;
        },
        advanceMinutes(minuteCount: number) {
            time += minuteCount * 60_000;
        },
    };
}
