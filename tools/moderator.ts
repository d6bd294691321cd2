import { z } from 'zod';
import { emailSchema } from '@contract/auth';
import { exitWithError } from '../server/lifecycle';
import { createPostgresStore } from '../server/postgres/postgresStore';
import { setRole } from '../server/rules/accounts';
import { databaseUrlSchema, parseEnvironment } from '../server/settings';

const argumentsSchema = z.tuple([z.enum(['grant', 'remove']), emailSchema]);

async function main(): Promise<void> {
    const parsedArguments = argumentsSchema.safeParse(process.argv.slice(2));
    if (!parsedArguments.success) {
        throw new Error('Usage: npm run moderator -- grant|remove <e-mail address>');
    }
    const [action, email] = parsedArguments.data;
    const role = action === 'grant' ? 'moderator' : 'member';
    const { DATABASE_URL } = parseEnvironment(z.object({ DATABASE_URL: databaseUrlSchema }), process.env);

    const store = createPostgresStore(DATABASE_URL);
    const accountExists = await setRole(store, email, role).finally(() => store.close());
    if (!accountExists) {
        throw new Error(`No account has the address ${email}. The member must sign in once first.`);
    }
    console.log(`${email} now has the role ${role}.`);
}

main().catch(exitWithError);
