import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import fc from 'fast-check';
import type { MemberClient } from '../../support/apiClient';
import { setUpApiServer, STORE_TYPES } from '../support/apiServer';
import { formatOutcome, getOutcome, POST_FIELDS, readPost, SNAPSHOT } from '../support/requests';

const ID = randomUUID();
const PREVIEW_ORIGIN = 'http://localhost:8081';

describe.each(STORE_TYPES)('HTTP handling on the %s store', (storeType) => {
    const server = setUpApiServer(storeType, { WEB_ORIGINS: PREVIEW_ORIGIN });
    let member: MemberClient;

    beforeEach(async () => {
        member = await server.signIn();
    });

    test('every route for members refuses a guest', async () => {
        const { guest } = server;
        const requests = [
            ...['/me', '/me/passkeys', '/me/blocks', '/moderation/reports', '/moderation/bans'].map((path) =>
                guest.get(path),
            ),
            ...[
                '/me',
                `/me/passkeys/${ID}`,
                `/me/blocks/${ID}`,
                `/posts/${ID}`,
                `/comments/${ID}`,
                `/members/${ID}/ban`,
            ].map((path) => guest.delete(path)),
            ...[
                '/auth/sign-out',
                '/me/passkeys/options',
                `/members/${ID}/ban`,
                `/moderation/post/${ID}/hide`,
                `/moderation/post/${ID}/restore`,
            ].map((path) => guest.post(path)),
            guest.put('/me/nickname', { nickname: 'Guest' }),
            guest.put(`/me/blocks/${ID}`),
            guest.post('/posts', POST_FIELDS),
            guest.patch(`/posts/${ID}`, POST_FIELDS),
            guest.post(`/posts/${ID}/comments`, { body: 'Text' }),
            guest.patch(`/comments/${ID}`, { body: 'Text' }),
            guest.post('/reports', { targetType: 'post', targetId: ID, reason: 'spam' }),
        ];
        expect(await Promise.all(requests.map(getOutcome))).toEqual(requests.map(() => '401 signInRequired'));
    });

    test.each([
        ['truncated JSON', '{"title":', 'application/json', '400 invalidRequest'],
        ['an empty body', '', 'application/json', '400 invalidRequest'],
        ['JSON null', 'null', 'application/json', '400 invalidRequest'],
        ['a __proto__ key', '{"__proto__":{}}', 'application/json', '400 invalidRequest'],
        ['a NUL character', '{"title":"Title","body":"a\\u0000b"}', 'application/json', '400 invalidRequest'],
        ['an unpaired surrogate', '{"title":"Title","body":"a\\ud800b"}', 'application/json', '400 invalidRequest'],
        ['deep nesting', '['.repeat(50_000) + ']'.repeat(50_000), 'application/json', '400 invalidRequest'],
        [
            'Latin-1 text',
            Buffer.from('{"title":"Café","body":"a"}', 'latin1'),
            'application/json',
            '400 invalidRequest',
        ],
        ['JSON sent as plain text', JSON.stringify(POST_FIELDS), 'text/plain', '400 invalidRequest'],
        ['a form', 'title=Title&body=Body', 'application/x-www-form-urlencoded', '400 invalidRequest'],
        ['an oversized body', JSON.stringify({ body: 'a'.repeat(140_000) }), 'application/json', '413 requestTooLarge'],
    ])('%s is refused', async (_description, body, contentType, expectedOutcome) => {
        const headers = { Authorization: `Bearer ${member.token}`, 'Content-Type': contentType };
        const response = await fetch(`${server.url}/posts`, { method: 'POST', headers, body });
        expect(formatOutcome({ status: response.status, body: await response.json() })).toBe(expectedOutcome);
    });

    test.each([
        { 'Content-Type': 'application/json' },
        { 'Content-Type': 'application/json', 'Transfer-Encoding': 'chunked' },
        { 'Content-Type': 'application/x-www-form-urlencoded', 'Content-Length': '0' },
    ])('a request with no body is accepted with %j', async (bodyHeaders) => {
        const headers = { ...bodyHeaders, Authorization: `Bearer ${member.token}` };
        const [response] = await once(
            http.request(`${server.url}/me`, { method: 'DELETE', headers }).end(),
            'response',
        );
        expect(response.resume().statusCode).toBe(204);
    });

    test('JSON with a charset parameter and a byte order mark is accepted', async () => {
        const headers = { Authorization: `Bearer ${member.token}`, 'Content-Type': 'Application/JSON; charset=UTF-8' };
        const body = `\uFEFF${JSON.stringify(POST_FIELDS)}`;
        expect((await fetch(`${server.url}/posts`, { method: 'POST', headers, body })).status).toBe(201);
    });

    test('malformed ids, cursors and tags are refused', async () => {
        const paths = [
            '/posts/1',
            '/posts/%00',
            '/posts/%E0%A4%A',
            `/posts/${'a'.repeat(500)}`,
            '/posts?cursor=abc',
            '/posts?cursor=-1',
            '/posts?cursor=99999999999999999999',
            '/posts?cursor=1&cursor=2',
            '/posts?tag=a%00b',
            `/posts/${ID}/comments?cursor=%00`,
        ];
        const outcomes = await Promise.all(paths.map((path) => getOutcome(member.get(path))));
        expect(outcomes).toEqual(paths.map(() => '400 invalidRequest'));
    });

    test('a validation error names the field and the limit', async () => {
        const { body } = await member.post('/posts', { ...POST_FIELDS, title: '가'.repeat(81) });
        expect(body).toEqual({ code: 'invalidRequest', message: 'body/title: must have 2 to 80 characters' });
    });

    test.each(['/me', '/unknown'])('the response to %s has the security headers', async (path) => {
        expect(Object.fromEntries((await member.get(path)).headers)).toMatchObject({
            'cache-control': 'no-store',
            'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
            'strict-transport-security': 'max-age=31536000',
            'x-content-type-options': 'nosniff',
        });
    });

    test('an unknown route has the same error shape', async () => {
        expect((await member.get('/unknown')).body).toEqual({ code: 'notFound', message: 'Not found.' });
    });

    test('any text is either refused or read back as the reply gave it', async () => {
        const edgeCaseCharacters = fc.constantFrom(
            '\0',
            '\uD800',
            '\r',
            '\\',
            '"',
            "'",
            '{',
            ',',
            '\u0301',
            '\u1100',
            '\u1161',
        );
        const characters = fc.oneof(
            { weight: 4, arbitrary: fc.string({ unit: 'binary', maxLength: 1 }) },
            edgeCaseCharacters,
        );
        const property = fc.asyncProperty(
            fc.string({ unit: characters, minLength: 2, maxLength: 12 }),
            async (text) => {
                server.advanceMinutes(60);
                const response = await member.post('/posts', {
                    title: text,
                    body: text,
                    tags: [text],
                    chartSnapshot: { ...SNAPSHOT, name: text },
                });
                if (response.status === 201) {
                    expect(await readPost(member, response.body)).toEqual(response.body);
                } else {
                    expect(formatOutcome(response)).toBe('400 invalidRequest');
                }
            },
        );
        await fc.assert(property, { seed: 20270108, numRuns: 60 });
    });

    describe('CORS', () => {
        async function sendPreflight(origin: string) {
            const headers = { Origin: origin, 'Access-Control-Request-Method': 'PATCH' };
            return (await fetch(`${server.url}/posts/${ID}`, { method: 'OPTIONS', headers })).headers;
        }

        test('a listed origin may use every method and read Retry-After', async () => {
            expect(Object.fromEntries(await sendPreflight(PREVIEW_ORIGIN))).toMatchObject({
                'access-control-allow-origin': PREVIEW_ORIGIN,
                'access-control-allow-methods': 'GET, POST, PUT, PATCH, DELETE',
                'access-control-expose-headers': 'Retry-After',
            });
        });

        test('another origin is not allowed', async () => {
            expect((await sendPreflight('https://other.example')).get('Access-Control-Allow-Origin')).toBeNull();
        });
    });
});
