import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import Fastify, {
    LogController,
    type FastifyInstance,
    type onRequestHookHandler,
    type onResponseHookHandler,
} from 'fastify';
import { ApiError } from './ApiError';
import { handleError } from './errorHandler';
import { registerRoutes } from './routes';
import type { Context } from './rules/context';

// Fits the longest post even when every character is written as JSON escapes.
const BODY_LIMIT_BYTES = 128 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;
const CORS_MAX_AGE_SECONDS = 7200;

// HTTP clients send a default Content-Type with an empty POST or DELETE, which Fastify would refuse to parse.
const dropContentTypeOfEmptyBody: onRequestHookHandler = ({ raw: { headers } }, _reply, done) => {
    if (headers['content-type'] && !headers['transfer-encoding'] && !Number(headers['content-length'])) {
        delete headers['content-type'];
    }
    done();
};

// A phone's HTTP cache would otherwise write tokens and moderators' pages to disk.
const forbidCaching: onRequestHookHandler = (_request, reply, done) => {
    reply.header('Cache-Control', 'no-store');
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
    app.addHook('onRequest', dropContentTypeOfEmptyBody);
    app.addHook('onRequest', forbidCaching);
    app.addHook('onResponse', logResponse);

    // The server sends only JSON, to which a content security policy does not apply.
    app.register(helmet, { contentSecurityPolicy: false });
    app.register(cors, {
        origin: webOrigins,
        methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
        exposedHeaders: ['Retry-After'],
        maxAge: CORS_MAX_AGE_SECONDS,
    });
    app.register(async (api) => registerRoutes(api, context));
    return app;
}
