import {
    commentPageSchema,
    commentSchema,
    createCommentRequestSchema,
    updateCommentRequestSchema,
} from '@contract/comments';
import { idParamsSchema } from '@contract/common';
import { pageQuerySchema } from '@contract/paging';
import { createComment, deleteComment, listComments, updateComment } from '../rules/comments';
import type { Context } from '../rules/context';
import { TOKEN_OPTIONAL, TOKEN_REQUIRED, type Api } from './api';
import { authenticateMember, authenticateReader } from './caller';

const OWN_COMMENT_BY_ID = { security: TOKEN_REQUIRED, params: idParamsSchema, response: { 200: commentSchema } };

export function registerCommentRoutes(api: Api, context: Context): void {
    api.get('/posts/:id/comments', {
        schema: {
            summary: "List a post's comments, oldest first",
            security: TOKEN_OPTIONAL,
            params: idParamsSchema,
            querystring: pageQuerySchema,
            response: { 200: commentPageSchema },
        },
        handler: async (request) =>
            listComments(context, await authenticateReader(context, request), request.params.id, request.query.cursor),
    });

    api.post('/posts/:id/comments', {
        schema: {
            summary: 'Comment on a post',
            security: TOKEN_REQUIRED,
            params: idParamsSchema,
            body: createCommentRequestSchema,
            response: { 201: commentSchema },
        },
        async handler(request, reply) {
            const member = await authenticateMember(context, request);
            return reply.code(201).send(await createComment(context, member, request.params.id, request.body));
        },
    });

    api.patch('/comments/:id', {
        schema: { ...OWN_COMMENT_BY_ID, summary: 'Edit a comment', body: updateCommentRequestSchema },
        handler: async (request) =>
            updateComment(context, await authenticateMember(context, request), request.params.id, request.body.body),
    });

    api.delete('/comments/:id', {
        schema: { ...OWN_COMMENT_BY_ID, summary: 'Delete a comment' },
        handler: async (request) =>
            deleteComment(context, await authenticateMember(context, request), request.params.id),
    });
}
