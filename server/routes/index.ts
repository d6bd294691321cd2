import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { Context } from '../rules/context';
import type { Api } from './api';
import { registerAccountRoutes } from './account';
import { registerAuthRoutes } from './auth';
import { registerCommentRoutes } from './comments';
import { registerHealthRoute } from './health';
import { registerHolidayRoute } from './holidays';
import { registerModerationRoutes } from './moderation';
import { registerPasskeyRoutes } from './passkeys';
import { registerPostRoutes } from './posts';
import { registerWellKnownRoutes } from './wellKnown';

export function registerRoutes(api: Api, context: Context): void {
    api.setValidatorCompiler(validatorCompiler);
    api.setSerializerCompiler(serializerCompiler);
    registerAuthRoutes(api, context);
    registerAccountRoutes(api, context);
    registerPasskeyRoutes(api, context);
    registerPostRoutes(api, context);
    registerCommentRoutes(api, context);
    registerModerationRoutes(api, context);
    registerHolidayRoute(api);
    registerWellKnownRoutes(api, context);
    registerHealthRoute(api, context);
}
