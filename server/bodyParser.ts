import { isUtf8 } from 'node:buffer';
import type { FastifyInstance } from 'fastify';
import { ApiError } from './ApiError';

/**
 * Accepts UTF-8 JSON, and an empty body of any type: HTTP clients send a default Content-Type with an empty POST or
 * DELETE. Fastify's own parsers refuse that, and replace bytes of other encodings with U+FFFD.
 */
export function registerBodyParser(app: FastifyInstance): void {
    const parseJson = app.getDefaultJsonParser('error', 'error');
    app.removeAllContentTypeParsers();
    app.addContentTypeParser<Buffer>('*', { parseAs: 'buffer' }, (request, body, done) => {
        if (body.length === 0) {
            done(null);
        } else if (request.mediaType === 'application/json' && isUtf8(body)) {
            parseJson(request, body.toString(), done);
        } else {
            done(new ApiError('invalidRequest', { message: 'body: must be application/json in UTF-8' }));
        }
    });
}
