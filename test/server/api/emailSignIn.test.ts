import { HOURLY_LIMITS } from '@contract/limits';
import { createApiClient, createMemberClient, generateEmail } from '../../support/apiClient';
import { setUpApiServer, STORE_TYPES } from '../support/apiServer';
import { formatOutcome, getOutcome, createWrongCode, runSequentially } from '../support/requests';

const EMAIL = 'learner@example.com';

describe.each(STORE_TYPES)('e-mail sign-in on the %s store', (storeType) => {
    const server = setUpApiServer(storeType);
    const sendCodeRequest = (email = EMAIL) => server.guest.post('/auth/email/request', { email });
    const verifyCode = (code: string, email = EMAIL) => server.guest.post('/auth/email/verify', { email, code });

    async function requestCode() {
        await sendCodeRequest();
        return server.getLatestCode(EMAIL);
    }

    function enterWrongCodes(code: string, count: number) {
        return runSequentially(count, () => verifyCode(createWrongCode(code)));
    }

    test('a first sign-in creates a member with no nickname and returns a 256-bit token', async () => {
        const { body } = await verifyCode(await requestCode());
        expect(body).toEqual({
            token: expect.stringMatching(/^[\w-]{43}$/),
            member: {
                id: expect.any(String),
                nickname: null,
                role: 'member',
                banned: false,
                createdAt: '2027-01-01T00:00:00.000Z',
            },
        });
    });

    test('addresses ignore case and outer spaces', async () => {
        const member = await server.signIn({ email: EMAIL });
        await sendCodeRequest('  Learner@Example.COM ');
        const { body } = await verifyCode(server.getLatestCode(EMAIL), 'LEARNER@example.com\n');
        expect(body.member.id).toBe(member.id);
    });

    test('a code pasted with spaces is accepted', async () => {
        const code = await requestCode();
        expect(await getOutcome(verifyCode(` ${code.slice(0, 4)} ${code.slice(4)}\n`))).toBe('200');
    });

    test.each(['learner', 'a@b@example.com', 'a@example.com\r\nBcc: b@example.com', 'a@example.com, b@example.com'])(
        'the address %j is refused',
        async (email) => {
            expect(await getOutcome(sendCodeRequest(email))).toBe('400 emailInvalid');
        },
    );

    test('the replies do not reveal whether an account exists', async () => {
        await server.signIn({ email: EMAIL });
        const [knownReplies, unknownReplies] = await runSequentially(2, async (index) => {
            const email = index === 0 ? EMAIL : generateEmail();
            const replies = [
                await sendCodeRequest(email),
                await verifyCode(createWrongCode(server.getLatestCode(email)), email),
            ];
            return replies.map(({ status, body }) => ({ status, body }));
        });
        expect(knownReplies).toEqual(unknownReplies);
    });

    test('a wrong code is a 400', async () => {
        expect(await getOutcome(verifyCode(createWrongCode(await requestCode())))).toBe('400 codeWrong');
    });

    test('a code works once', async () => {
        const code = await requestCode();
        await verifyCode(code);
        expect(await getOutcome(verifyCode(code))).toBe('400 codeExpired');
    });

    test('a code does not work for another address', async () => {
        const code = await requestCode();
        await sendCodeRequest('other@example.com');
        expect(await getOutcome(verifyCode(code, 'other@example.com'))).toBe('400 codeWrong');
    });

    test.each([
        [9.9, '200'],
        [10, '400 codeExpired'],
    ])('a code entered after %d minutes gives %s', async (minuteCount, expectedOutcome) => {
        const code = await requestCode();
        server.advanceMinutes(minuteCount);
        expect(await getOutcome(verifyCode(code))).toBe(expectedOutcome);
    });

    test('a resend replaces the previous code', async () => {
        const firstCode = await requestCode();
        await requestCode();
        expect(await getOutcome(verifyCode(firstCode))).toBe('400 codeWrong');
    });

    test.each([
        [4, '200'],
        [5, '400 codeExhausted'],
    ])('the right code after %d wrong ones gives %s', async (wrongCount, expectedOutcome) => {
        const code = await requestCode();
        await enterWrongCodes(code, wrongCount);
        expect(await getOutcome(verifyCode(code))).toBe(expectedOutcome);
    });

    test.each([
        [59, '429 codeRateLimited'],
        [60, '200'],
    ])(
        '%d minutes after 10 wrong codes across resends, the right code gives %s',
        async (minuteCount, expectedOutcome) => {
            await runSequentially(2, async () => enterWrongCodes(await requestCode(), 5));
            server.advanceMinutes(minuteCount);
            expect(await getOutcome(verifyCode(await requestCode()))).toBe(expectedOutcome);
        },
    );

    test('mail is capped for each address, with Retry-After', async () => {
        await runSequentially(HOURLY_LIMITS.signInMails, () => sendCodeRequest());
        const response = await sendCodeRequest();
        expect([formatOutcome(response), response.headers.get('Retry-After')]).toEqual(['429 mailRateLimited', '3600']);
    });

    test('signing out revokes that token only', async () => {
        const firstDevice = await server.signIn({ email: EMAIL });
        const secondDevice = await server.signIn({ email: EMAIL });
        await firstDevice.post('/auth/sign-out');
        expect(await getOutcome(firstDevice.get('/me'))).toBe('401 signInRequired');
        expect(await getOutcome(secondDevice.get('/me'))).toBe('200');
    });

    test.each([
        [89, '200'],
        [90, '401 signInRequired'],
    ])('a token used after %d days gives %s', async (dayCount, expectedOutcome) => {
        const member = await server.signIn();
        server.advanceMinutes(dayCount * 24 * 60);
        expect(await getOutcome(member.get('/me'))).toBe(expectedOutcome);
    });

    test('an unknown token is a 401 even where guests may read', async () => {
        expect(await getOutcome(createMemberClient(server.url, 'unknown').get('/posts'))).toBe('401 signInRequired');
    });

    test('deleting expired rows removes the expired code and keeps the live session', async () => {
        const member = await server.signIn();
        const code = await requestCode();
        await server.context.store.deleteExpired('2027-01-02T00:00:00.000Z');
        expect(await getOutcome(verifyCode(code))).toBe('400 codeExpired');
        expect(await getOutcome(member.get('/me'))).toBe('200');
    });
});

describe.each(STORE_TYPES)('the limit for each IP address on the %s store', (storeType) => {
    function requestCodesFrom(serverUrl: string, forwardedAddresses: string[]) {
        return runSequentially(forwardedAddresses.length, (index) => {
            const client = createApiClient(serverUrl, { 'X-Forwarded-For': forwardedAddresses[index] });
            return getOutcome(client.post('/auth/email/request', { email: generateEmail() }));
        });
    }

    describe('without a trusted proxy', () => {
        const server = setUpApiServer(storeType, { SIGN_IN_LIMIT_PER_IP: '1' });

        test('X-Forwarded-For is ignored', async () => {
            expect(await requestCodesFrom(server.url, ['192.0.2.1', '192.0.2.2'])).toEqual([
                '204',
                '429 networkRateLimited',
            ]);
        });

        test('passkey challenges are capped too', async () => {
            await server.guest.post('/auth/passkey/options');
            expect(await getOutcome(server.guest.post('/auth/passkey/options'))).toBe('429 networkRateLimited');
        });
    });

    describe('behind a trusted proxy', () => {
        const server = setUpApiServer(storeType, { SIGN_IN_LIMIT_PER_IP: '1', TRUSTED_PROXIES: '127.0.0.1' });

        test.each([
            ['192.0.2.1', '192.0.2.2', '204'],
            ['192.0.2.1', '192.0.2.1', '429 networkRateLimited'],
            ['192.0.2.1', '::ffff:192.0.2.1', '429 networkRateLimited'],
            ['192.0.2.1', '198.51.100.7, 192.0.2.1', '429 networkRateLimited'],
            ['2001:db8:0:1::1', '2001:db8:0:1::2', '429 networkRateLimited'],
            ['2001:db8:0:1::1', '2001:db8:0:2::1', '204'],
        ])('after a request from %s, one from %s gives %s', async (firstAddress, secondAddress, expectedOutcome) => {
            expect(await requestCodesFrom(server.url, [firstAddress, secondAddress])).toEqual(['204', expectedOutcome]);
        });
    });
});
