import { banPageSchema, moderationParamsSchema, queuePageSchema, queueQuerySchema } from '@contract/moderation';
import { pageQuerySchema } from '@contract/paging';
import { createReportRequestSchema, reportSchema } from '@contract/reports';
import { banMember, liftBan, listBans } from '../rules/bans';
import type { Context } from '../rules/context';
import { reviewContent } from '../rules/moderation';
import { listQueue } from '../rules/moderationQueue';
import { createReport } from '../rules/reports';
import { NO_CONTENT, TOKEN_REQUIRED, type Api } from './api';
import { authenticateMember } from './caller';
import { createIdActionRoute } from './idActionRoute';

const REVIEW_ACTIONS = [
    { action: 'hide', status: 'hidden', summary: 'Hide an item and resolve its reports' },
    { action: 'restore', status: 'visible', summary: 'Make an item visible and resolve its reports' },
] as const;

export function registerModerationRoutes(api: Api, context: Context): void {
    api.post('/reports', {
        schema: {
            summary: 'Report a post or comment',
            security: TOKEN_REQUIRED,
            body: createReportRequestSchema,
            response: { 201: reportSchema },
        },
        async handler(request, reply) {
            const reporter = await authenticateMember(context, request);
            return reply.code(201).send(await createReport(context, reporter, request.body));
        },
    });

    api.get('/moderation/reports', {
        schema: {
            summary: 'List reported items, newest first',
            security: TOKEN_REQUIRED,
            querystring: queueQuerySchema,
            response: { 200: queuePageSchema },
        },
        handler: async (request) => listQueue(context, await authenticateMember(context, request), request.query),
    });

    for (const { action, status, summary } of REVIEW_ACTIONS) {
        api.post(`/moderation/:type/:id/${action}`, {
            schema: { summary, security: TOKEN_REQUIRED, params: moderationParamsSchema, response: NO_CONTENT },
            async handler(request, reply) {
                const target = { targetType: request.params.type, targetId: request.params.id };
                await reviewContent(context, await authenticateMember(context, request), target, status);
                return reply.code(204).send();
            },
        });
    }

    api.get('/moderation/bans', {
        schema: {
            summary: 'List bans, newest first',
            security: TOKEN_REQUIRED,
            querystring: pageQuerySchema,
            response: { 200: banPageSchema },
        },
        handler: async (request) => listBans(context, await authenticateMember(context, request), request.query.cursor),
    });
    api.post('/members/:id/ban', createIdActionRoute(context, 'Ban a member', banMember));
    api.delete('/members/:id/ban', createIdActionRoute(context, 'Lift a ban', liftBan));
}
