import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { z } from 'zod';
import { requestBackend } from '@/services/backend/requestBackend';

const responseSchema = z.object({ authorization: z.string().optional() });

/** Sends one request to a loopback server that answers with `listener`. */
async function sendRequest(listener: RequestListener, token: string | null = null) {
    const server = createServer(listener).listen(0, '127.0.0.1');
    await once(server, 'listening');
    const baseUrl = `http://127.0.0.1:${server.address().port}`;
    return requestBackend({ baseUrl, token }, { path: '/', responseSchema }).finally(() =>
        server.close().closeAllConnections(),
    );
}

function respondWith(status: number, body: string, headers = {}): RequestListener {
    return (_request, response) => response.writeHead(status, headers).end(body);
}

const echoAuthorization: RequestListener = ({ headers: { authorization } }, response) =>
    response.end(JSON.stringify({ authorization }));

test('a token is sent as a bearer header', async () => {
    expect(await sendRequest(echoAuthorization, 'abc')).toEqual({ authorization: 'Bearer abc' });
});

test('a guest sends no authorization header', async () => {
    expect(await sendRequest(echoAuthorization)).toEqual({});
});

test('a 429 carries its code and Retry-After', async () => {
    const listener = respondWith(429, '{"code":"postRateLimited","message":""}', { 'Retry-After': '90' });

    await expect(sendRequest(listener)).rejects.toMatchObject({ code: 'postRateLimited', retryAfterSeconds: 90 });
});

test.each([
    ["a captive portal's page", 'invalidResponse', respondWith(200, '<html></html>')],
    ['a body that breaks the schema', 'invalidResponse', respondWith(200, '{"authorization":1}')],
    ["a proxy's error page", 'unreachable', respondWith(502, '<html></html>')],
    ['a dropped connection', 'unreachable', (request) => request.destroy()],
])('%s is reported as %s', async (_description, expectedCode, listener) => {
    await expect(sendRequest(listener)).rejects.toMatchObject({ code: expectedCode });
});
