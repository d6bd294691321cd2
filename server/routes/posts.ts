import { idParamsSchema } from '@contract/common';
import {
    createPostRequestSchema,
    feedQuerySchema,
    postPageSchema,
    postSchema,
    updatePostRequestSchema,
} from '@contract/posts';
import type { Context } from '../rules/context';
import { createPost, deletePost, getPost, listFeed, updatePost } from '../rules/posts';
import { TOKEN_OPTIONAL, TOKEN_REQUIRED, type Api } from './api';
import { authenticateMember, authenticateReader } from './caller';

const POST_BY_ID = { params: idParamsSchema, response: { 200: postSchema } };

export function registerPostRoutes(api: Api, context: Context): void {
    api.get('/posts', {
        schema: {
            summary: 'List visible posts, newest first',
            security: TOKEN_OPTIONAL,
            querystring: feedQuerySchema,
            response: { 200: postPageSchema },
        },
        // The busiest route skips response validation: its rows hold only public fields, validated when written.
        serializerCompiler: () => JSON.stringify,
        handler: async (request) => listFeed(context, await authenticateReader(context, request), request.query),
    });

    api.post('/posts', {
        schema: {
            summary: 'Publish a post',
            security: TOKEN_REQUIRED,
            body: createPostRequestSchema,
            response: { 201: postSchema },
        },
        async handler(request, reply) {
            const post = await createPost(context, await authenticateMember(context, request), request.body);
            return reply.code(201).send(post);
        },
    });

    api.get('/posts/:id', {
        schema: { ...POST_BY_ID, summary: 'Get a post', security: TOKEN_OPTIONAL },
        handler: async (request) => getPost(context, await authenticateReader(context, request), request.params.id),
    });

    api.patch('/posts/:id', {
        schema: { ...POST_BY_ID, summary: 'Edit a post', security: TOKEN_REQUIRED, body: updatePostRequestSchema },
        handler: async (request) =>
            updatePost(context, await authenticateMember(context, request), request.params.id, request.body),
    });

    api.delete('/posts/:id', {
        schema: { ...POST_BY_ID, summary: 'Delete a post', security: TOKEN_REQUIRED },
        handler: async (request) => deletePost(context, await authenticateMember(context, request), request.params.id),
    });
}
