import { verifyRegistrationResponse } from '@simplewebauthn/server';
import { MAX_PASSKEY_COUNT } from '@contract/limits';
import { createMemberClient, requireSuccess, type MemberClient } from '../../support/apiClient';
import { setUpApiServer, STORE_TYPES } from '../support/apiServer';
import { getOutcome, runSequentially } from '../support/requests';
import { createSoftwareAuthenticator } from '../support/softwareAuthenticator';

jest.mock('@simplewebauthn/server', () => {
    const library = jest.requireActual('@simplewebauthn/server');
    return { ...library, verifyRegistrationResponse: jest.fn(library.verifyRegistrationResponse) };
});

const FINGERPRINT = Array(32).fill('FB').join(':');
const ANDROID_ORIGIN = 'android:apk-key-hash:-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_s';
const ENVIRONMENT = {
    APPLE_APP_IDS: 'ABCDE12345.example.gidung',
    ANDROID_PACKAGE_NAME: 'example.gidung',
    ANDROID_CERT_FINGERPRINTS: FINGERPRINT.toLowerCase(),
    WEB_ORIGINS: 'https://preview.gidung.example',
};

describe.each(STORE_TYPES)('passkeys on the %s store', (storeType) => {
    const server = setUpApiServer(storeType, ENVIRONMENT);
    const authenticator = createSoftwareAuthenticator();
    let member: MemberClient;

    const getCreationOptions = (owner = member) => requireSuccess(owner.post('/me/passkeys/options'));
    const getRequestOptions = () => requireSuccess(server.guest.post('/auth/passkey/options'));
    const sendCredential = (credential: object, owner = member) => owner.post('/me/passkeys', { credential });
    const sendAssertion = (credential: object) => server.guest.post('/auth/passkey/verify', { credential });
    const addPasskey = async (overrides = {}) =>
        sendCredential(authenticator.createCredential(await getCreationOptions(), overrides));
    const signInWithPasskey = async (overrides = {}) =>
        sendAssertion(authenticator.createAssertion(await getRequestOptions(), overrides));

    beforeEach(async () => {
        member = await server.signIn();
    });

    describe('adding', () => {
        test('the options require a resident key and user verification', async () => {
            expect(await getCreationOptions()).toMatchObject({
                rp: { id: 'gidung.example' },
                authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
            });
        });

        test("the options exclude the member's existing passkeys", async () => {
            await addPasskey();
            const { excludeCredentials } = await getCreationOptions();
            expect(excludeCredentials).toEqual([
                { type: 'public-key', id: authenticator.credentialId.toString('base64url') },
            ]);
        });

        test('the extra fields that browsers and Android send are accepted', async () => {
            const { id, response } = authenticator.createCredential(await getCreationOptions());
            const credential = {
                id,
                rawId: id,
                type: 'public-key',
                clientExtensionResults: {},
                response: { ...response, transports: ['internal'] },
            };
            expect(await getOutcome(sendCredential(credential))).toBe('201');
        });

        test.each([{ isUserVerified: false }, { origin: 'https://other.example' }])(
            '%j is rejected',
            async (overrides) => {
                expect(await getOutcome(addPasskey(overrides))).toBe('400 passkeyRejected');
            },
        );

        test.each(['clientDataJSON', 'attestationObject'])('a malformed %s is rejected', async (field) => {
            const { id, response } = authenticator.createCredential(await getCreationOptions());
            expect(await getOutcome(sendCredential({ id, response: { ...response, [field]: 'AAAA' } }))).toBe(
                '400 passkeyRejected',
            );
        });

        test('certificates are rejected before the library can fetch a URL in them', async () => {
            jest.mocked(verifyRegistrationResponse).mockClear();
            const statement = new Map([['x5c', [Buffer.alloc(8)]]]);
            expect(await getOutcome(addPasskey({ format: 'android-key', statement }))).toBe('400 passkeyRejected');
            expect(verifyRegistrationResponse).not.toHaveBeenCalled();
        });

        test("another member's challenge is rejected", async () => {
            const options = await getCreationOptions(await server.signIn());
            expect(await getOutcome(sendCredential(authenticator.createCredential(options)))).toBe(
                '400 passkeyRejected',
            );
        });

        test("another member's credential id cannot be taken over", async () => {
            await addPasskey();
            const otherMember = await server.signIn();
            const credential = createSoftwareAuthenticator(authenticator.credentialId).createCredential(
                await getCreationOptions(otherMember),
            );
            expect(await getOutcome(sendCredential(credential, otherMember))).toBe('400 passkeyRejected');
        });

        test('a full list is refused before the prompt', async () => {
            await runSequentially(MAX_PASSKEY_COUNT, async () =>
                sendCredential(createSoftwareAuthenticator().createCredential(await getCreationOptions())),
            );
            expect(await getOutcome(member.post('/me/passkeys/options'))).toBe('409 passkeyListFull');
        });
    });

    describe('signing in', () => {
        let passkey;

        beforeEach(async () => {
            passkey = await requireSuccess(addPasskey());
        });

        test('a passkey alone gives a working token', async () => {
            const { token } = await requireSuccess(signInWithPasskey());
            expect((await createMemberClient(server.url, token).get('/me')).body.id).toBe(member.id);
        });

        test('the list shows when a passkey was last used', async () => {
            server.advanceMinutes(5);
            await signInWithPasskey();
            expect((await member.get('/me/passkeys')).body.items).toEqual([
                { id: passkey.id, createdAt: '2027-01-01T00:00:00.000Z', lastUsedAt: '2027-01-01T00:05:00.000Z' },
            ]);
        });

        test.each([
            [{ origin: ANDROID_ORIGIN }, '200'],
            [{ origin: ENVIRONMENT.WEB_ORIGINS }, '200'],
            [{ origin: 'android:apk-key-hash:AAAA' }, '400 passkeyRejected'],
            [{ origin: 'https://other.example' }, '400 passkeyRejected'],
            [{ isUserVerified: false }, '400 passkeyRejected'],
        ])('%j gives %s', async (overrides, expectedOutcome) => {
            expect(await getOutcome(signInWithPasskey(overrides))).toBe(expectedOutcome);
        });

        test('a replay is rejected', async () => {
            const assertion = authenticator.createAssertion(await getRequestOptions());
            expect(await runSequentially(2, () => getOutcome(sendAssertion(assertion)))).toEqual([
                '200',
                '400 passkeyRejected',
            ]);
        });

        test('an expired challenge is rejected', async () => {
            const assertion = authenticator.createAssertion(await getRequestOptions());
            server.advanceMinutes(5);
            expect(await getOutcome(sendAssertion(assertion))).toBe('400 passkeyRejected');
        });

        test('a signature by another key is rejected', async () => {
            const assertion = createSoftwareAuthenticator(authenticator.credentialId).createAssertion(
                await getRequestOptions(),
            );
            expect(await getOutcome(sendAssertion(assertion))).toBe('400 passkeyRejected');
        });

        test('a removed passkey is unknown', async () => {
            await member.delete(`/me/passkeys/${passkey.id}`);
            expect(await getOutcome(signInWithPasskey())).toBe('400 passkeyUnknown');
        });

        test("a deleted account's passkeys are removed", async () => {
            await member.delete('/me');
            expect(await server.context.store.passkeys.listByMember(member.id)).toEqual([]);
        });

        test('another member cannot remove the passkey', async () => {
            const otherMember = await server.signIn();
            expect(await getOutcome(otherMember.delete(`/me/passkeys/${passkey.id}`))).toBe('404 notFound');
        });
    });

    test('the Apple association file names the apps from the settings', async () => {
        const { body } = await server.guest.get('/.well-known/apple-app-site-association');
        expect(body).toEqual({ webcredentials: { apps: ['ABCDE12345.example.gidung'] } });
    });

    test('the Android asset links name the package and certificates from the settings', async () => {
        const { body } = await server.guest.get('/.well-known/assetlinks.json');
        expect(body).toEqual([
            {
                relation: expect.arrayContaining(['delegate_permission/common.get_login_creds']),
                target: {
                    namespace: 'android_app',
                    package_name: 'example.gidung',
                    sha256_cert_fingerprints: [FINGERPRINT],
                },
            },
        ]);
    });
});
