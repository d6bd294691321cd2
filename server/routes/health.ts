import { healthSchema } from '@contract/health';
import type { Context } from '../rules/context';
import type { Api } from './api';

export function registerHealthRoute(api: Api, context: Context): void {
    api.get('/health', {
        schema: { summary: 'Check the server and its database', response: { 200: healthSchema } },
        async handler() {
            await context.store.checkConnection();
            return { status: 'ok' as const };
        },
    });
}
