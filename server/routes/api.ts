import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { emptyResponseSchema } from '@contract/common';

/** A Fastify instance that infers each handler's types from the route's zod schemas. */
export type Api = Parameters<FastifyPluginAsyncZod>[0];

/** OpenAPI security requirements. They document a route; its handler enforces them. */
export const TOKEN_REQUIRED = [{ bearerToken: [] }];
export const TOKEN_OPTIONAL: Record<string, string[]>[] = [{}, ...TOKEN_REQUIRED];

export const NO_CONTENT = { 204: emptyResponseSchema };
