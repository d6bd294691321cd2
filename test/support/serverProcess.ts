import { findFreePort } from './freePort';
import { spawnScript } from './scriptProcess';

type ServerEnvironment = { DATABASE_URL: string; SMTP_URL: string } & Record<string, string>;

/** Adds the required settings that `environment` lacks. */
export async function createServerEnvironment(environment: ServerEnvironment) {
    const port = environment.PORT ?? String(await findFreePort());
    return {
        AUTH_SECRET: 'test secret with at least 32 characters',
        MAIL_FROM: 'Gidung <no-reply@example.com>',
        PUBLIC_URL: `http://localhost:${port}`,
        HOST: 'localhost',
        PORT: port,
        ...environment,
    };
}

/**
 * Starts server/main.ts on loopback and resolves once it listens. `environment` holds any settings of .env.example;
 * a browser test sets WEB_ORIGINS, and PORT if its bundle has a fixed address.
 */
export async function startServerProcess(environment: ServerEnvironment) {
    const completeEnvironment = await createServerEnvironment(environment);
    const url = `http://localhost:${completeEnvironment.PORT}`;
    const script = spawnScript('server/main.ts', completeEnvironment);
    await script.waitUntilHealthy(url);
    return { ...script, url };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
