import {
    addPasskeyRequestSchema,
    passkeyCreationOptionsSchema,
    passkeyListSchema,
    passkeySchema,
} from '@contract/passkeys';
import type { Context } from '../rules/context';
import { addPasskey, createCreationOptions, listPasskeys, removePasskey } from '../rules/passkeys';
import { TOKEN_REQUIRED, type Api } from './api';
import { authenticateMember, getNetwork } from './caller';
import { createIdActionRoute } from './idActionRoute';

export function registerPasskeyRoutes(api: Api, context: Context): void {
    api.post('/me/passkeys/options', {
        schema: {
            summary: 'Start adding a passkey',
            security: TOKEN_REQUIRED,
            response: { 200: passkeyCreationOptionsSchema },
        },
        handler: async (request) =>
            createCreationOptions(context, await authenticateMember(context, request), getNetwork(request)),
    });

    api.post('/me/passkeys', {
        schema: {
            summary: 'Add a passkey',
            security: TOKEN_REQUIRED,
            body: addPasskeyRequestSchema,
            response: { 201: passkeySchema },
        },
        async handler(request, reply) {
            const member = await authenticateMember(context, request);
            return reply.code(201).send(await addPasskey(context, member, request.body.credential));
        },
    });

    api.get('/me/passkeys', {
        schema: { summary: 'List passkeys', security: TOKEN_REQUIRED, response: { 200: passkeyListSchema } },
        handler: async (request) => listPasskeys(context, await authenticateMember(context, request)),
    });

    api.delete('/me/passkeys/:id', createIdActionRoute(context, 'Remove a passkey', removePasskey));
}
