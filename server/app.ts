import cors from '@fastify/cors';
import Fastify, {
    LogController,
    type FastifyInstance,
    type onRequestHookHandler,
    type onResponseHookHandler,
} from 'fastify';
import { ApiError } from './ApiError';
import { registerBodyParser } from './bodyParser';
import { handleError } from './errorHandler';
import { registerRoutes } from './routes';
import type { Context } from './rules/context';

// Fits the longest post even when every character is written as JSON escapes.
const BODY_LIMIT_BYTES = 128 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;
const CORS_MAX_AGE_SECONDS = 7200;

// The headers that apply to a JSON API. Without no-store, a phone's HTTP cache would write tokens to disk.
const SECURITY_HEADERS = {
    'cache-control': 'no-store',
    'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
    'strict-transport-security': 'max-age=31536000',
    'x-content-type-options': 'nosniff',
};

const setSecurityHeaders: onRequestHookHandler = (_request, reply, done) => {
    reply.headers(SECURITY_HEADERS);
    done();
};

// Replaces Fastify's request log, which holds the client's IP address and the raw URL.
const logResponse: onResponseHookHandler = (request, reply, done) => {
    const isSuccessfulRead = request.method === 'GET' && reply.statusCode < 400;
    request.log[isSuccessfulRead ? 'debug' : 'info']({
        method: request.method,
        route: request.routeOptions.url,
        status: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime),
    });
    done();
};

export function buildApp(context: Context): FastifyInstance {
    const { logLevel, trustedProxies, webOrigins } = context.settings;
    const app = Fastify({
        logger: { level: logLevel },
        logController: new LogController({ disableRequestLogging: true }),
        trustProxy: trustedProxies,
        bodyLimit: BODY_LIMIT_BYTES,
        requestTimeout: REQUEST_TIMEOUT_MS,
        return503OnClosing: false,
        frameworkErrors: handleError,
    });
    app.setErrorHandler(handleError);
    app.setNotFoundHandler((request, reply) => handleError(new ApiError('notFound'), request, reply));
    app.addHook('onRequest', setSecurityHeaders);
    app.addHook('onResponse', logResponse);
    registerBodyParser(app);
    app.register(cors, {
        origin: webOrigins,
        methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
        exposedHeaders: ['Retry-After'],
        maxAge: CORS_MAX_AGE_SECONDS,
    });
    app.register(async (api) => registerRoutes(api, context));
    return app;
}
