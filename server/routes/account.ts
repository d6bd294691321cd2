import { blockListSchema } from '@contract/blocks';
import { memberSchema, nicknameRequestSchema } from '@contract/members';
import { deleteAccount, setNickname } from '../rules/accounts';
import { blockMember, listBlocks, unblockMember } from '../rules/blocks';
import type { Context } from '../rules/context';
import { NO_CONTENT, TOKEN_REQUIRED, type Api } from './api';
import { authenticateMember } from './caller';
import { createIdActionRoute } from './idActionRoute';

export function registerAccountRoutes(api: Api, context: Context): void {
    api.get('/me', {
        schema: { summary: 'Get the signed-in member', security: TOKEN_REQUIRED, response: { 200: memberSchema } },
        handler: (request) => authenticateMember(context, request),
    });

    api.delete('/me', {
        schema: { summary: 'Delete the account and all it wrote', security: TOKEN_REQUIRED, response: NO_CONTENT },
        async handler(request, reply) {
            await deleteAccount(context, await authenticateMember(context, request));
            return reply.code(204).send();
        },
    });

    api.put('/me/nickname', {
        schema: {
            summary: 'Set the nickname',
            security: TOKEN_REQUIRED,
            body: nicknameRequestSchema,
            response: { 200: memberSchema },
        },
        handler: async (request) =>
            setNickname(context, await authenticateMember(context, request), request.body.nickname),
    });

    api.get('/me/blocks', {
        schema: { summary: 'List blocked members', security: TOKEN_REQUIRED, response: { 200: blockListSchema } },
        handler: async (request) => listBlocks(context, await authenticateMember(context, request)),
    });
    api.put('/me/blocks/:id', createIdActionRoute(context, 'Block a member', blockMember));
    api.delete('/me/blocks/:id', createIdActionRoute(context, 'Unblock a member', unblockMember));
}
