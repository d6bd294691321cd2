import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;

export async function waitUntil(condition: () => boolean | Promise<boolean>, timeoutMs = 50_000): Promise<void> {
    const deadline = Date.now() + timeoutMs;
    while (!(await condition())) {
        if (Date.now() > deadline) {
            throw new Error(`Condition still false after ${timeoutMs} ms: ${condition}`);
        }
        await sleep(POLL_INTERVAL_MS);
    }
}
