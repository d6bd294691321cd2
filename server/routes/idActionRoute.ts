import type { FastifyReply, FastifyRequest } from 'fastify';
import { idParamsSchema } from '@contract/common';
import type { Context } from '../rules/context';
import type { Account } from '../store/accountTables';
import { NO_CONTENT, TOKEN_REQUIRED } from './api';
import { authenticateMember } from './caller';

type IdAction = (context: Context, actor: Account, id: string) => Promise<void>;

/** Builds a route that runs `action` as the signed-in member on the path's `:id`, and answers 204. */
export function createIdActionRoute(context: Context, summary: string, action: IdAction) {
    return {
        schema: { summary, security: TOKEN_REQUIRED, params: idParamsSchema, response: NO_CONTENT },
        async handler(request: FastifyRequest<{ Params: { id: string } }>, reply: FastifyReply) {
            await action(context, await authenticateMember(context, request), request.params.id);
            return reply.code(204).send();
        },
    };
}
