import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { sessionSchema } from '@contract/auth';
import { chartSnapshotSchema } from '@contract/chartSnapshot';
import { commentSchema } from '@contract/comments';
import { errorResponseSchema } from '@contract/errors';
import { memberSchema } from '@contract/members';
import { postSchema } from '@contract/posts';
import { version } from '../../package.json';
import { registerRoutes } from '../../server/routes';
import type { Context } from '../../server/rules/context';

const COMPONENT_SCHEMAS = {
    ChartSnapshot: chartSnapshotSchema,
    Comment: commentSchema,
    Error: errorResponseSchema,
    Member: memberSchema,
    Post: postSchema,
    Session: sessionSchema,
};
for (const [id, schema] of Object.entries(COMPONENT_SCHEMAS)) {
    z.globalRegistry.add(schema, { id });
}

/** Builds the OpenAPI document from the server's routes and the contract schemas that they declare. */
export async function buildOpenApi(): Promise<object> {
    const app = Fastify();
    await app.register(swagger, {
        openapi: {
            openapi: '3.1.0',
            info: { title: 'Gidung API', version },
            components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
        },
        transform(route) {
            const response = { ...(route.schema.response as object), default: errorResponseSchema };
            return jsonSchemaTransform({ ...route, schema: { ...route.schema, response } });
        },
        transformObject: jsonSchemaTransformObject,
    });
    // Only handlers read the context, and none runs here.
    registerRoutes(app, {} as Context);
    await app.ready();
    return app.swagger();
}
