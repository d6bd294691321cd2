import { buildApp } from './app';
import { getTimestamp, type Context } from './rules/context';

const CLEANUP_INTERVAL_MS = 10 * 60_000;

/** Listens until SIGTERM or SIGINT, then finishes the requests in progress and closes the store. */
export async function startServer(context: Context, address: { host: string; port: number }): Promise<void> {
    const app = buildApp(context);

    function deleteExpiredRows() {
        context.store
            .deleteExpired(getTimestamp(context))
            .catch((error: Error) => app.log.error({ stack: error.stack }, 'Deleting expired rows failed'));
    }

    await app.listen(address);
    // Also at start, or an instance that restarts within the interval would never delete any.
    deleteExpiredRows();
    const cleanupTimer = setInterval(deleteExpiredRows, CLEANUP_INTERVAL_MS);

    async function stopServer() {
        app.log.info('Draining');
        clearInterval(cleanupTimer);
        // Otherwise a connection whose request is in progress stays open for the whole keep-alive timeout.
        app.server.keepAliveTimeout = 1;
        await app.close();
        await context.store.close();
    }

    // A terminal and npm both deliver the signal, so it can arrive twice.
    const firstSignal = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
    firstSignal.then(stopServer).catch(exitWithError);
}

export function exitWithError(error: Error): never {
    console.error(error.message);
    process.exit(1);
}
