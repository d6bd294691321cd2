import { addPasskeyRequestSchema, passkeyVerifyRequestSchema } from '@contract/passkeys';
import { NativeModules, Platform } from 'react-native';

// Only the native module is replaced, so the library's own JavaScript runs. It reads the module on import.
const nativeModule = { create: jest.fn(), get: jest.fn() };
NativeModules.Passkey = nativeModule;
const { createNativeAuthenticator } = jest.requireActual('@/services/phone/createNativeAuthenticator');
const authenticator = createNativeAuthenticator('example.com');

const CREATION_OPTIONS = {
    challenge: 'Y2hhbGxlbmdl',
    rp: { id: 'example.com', name: 'Gidung' },
    user: { id: 'dXNlcg', name: 'a@example.com', displayName: 'Example A' },
    pubKeyCredParams: [{ type: 'public-key', alg: -7 }],
    timeout: 60_000,
    attestation: 'none',
    excludeCredentials: [{ type: 'public-key', id: 'b2xk' }],
    authenticatorSelection: { residentKey: 'required', requireResidentKey: true, userVerification: 'required' },
};
const REQUEST_OPTIONS = {
    challenge: 'Y2hhbGxlbmdl',
    rpId: 'example.com',
    timeout: 60_000,
    userVerification: 'required',
};
const ATTESTATION = { clientDataJSON: 'e30', attestationObject: 'b2JqZWN0' };
const ASSERTION = { clientDataJSON: 'e30', authenticatorData: 'ZGF0YQ', signature: 'c2ln' };

/** iOS resolves to an object without `clientExtensionResults`; Android to Credential Manager's JSON text. */
function createNativeResult(response: object) {
    const credential = { id: 'aWQ', rawId: 'aWQ', type: 'public-key', response };
    return Platform.OS === 'ios'
        ? credential
        : JSON.stringify({ ...credential, authenticatorAttachment: 'platform', clientExtensionResults: {} });
}

beforeAll(() => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(Platform.OS === 'ios' ? '17.0' : 34);
});

test("the server's creation options reach the native module unchanged", async () => {
    await authenticator.createCredential(CREATION_OPTIONS);

    expect(JSON.parse(nativeModule.create.mock.lastCall[0])).toEqual(CREATION_OPTIONS);
});

test("a created credential matches the server's schema", async () => {
    nativeModule.create.mockResolvedValueOnce(createNativeResult({ ...ATTESTATION, transports: ['internal'] }));

    const credential = await authenticator.createCredential(CREATION_OPTIONS);

    expect(addPasskeyRequestSchema.parse({ credential }).credential).toEqual({ id: 'aWQ', response: ATTESTATION });
});

test("an assertion matches the server's schema", async () => {
    nativeModule.get.mockResolvedValueOnce(createNativeResult({ ...ASSERTION, userHandle: 'dXNlcg' }));

    const credential = await authenticator.getCredential(REQUEST_OPTIONS);

    expect(passkeyVerifyRequestSchema.parse({ credential }).credential).toEqual({ id: 'aWQ', response: ASSERTION });
});

test('a cancelled prompt resolves to null', async () => {
    nativeModule.create.mockRejectedValueOnce({ code: 'UserCancelled' });

    expect(await authenticator.createCredential(CREATION_OPTIONS)).toBeNull();
});

test.each([
    ['NoCredentials', 'passkeyMissing'],
    ['CredentialAlreadyExists', 'passkeyExists'],
    ['RequestFailed', 'passkeyFailed'],
])('the native error %s becomes %s', async (nativeCode, expectedCode) => {
    nativeModule.get.mockRejectedValueOnce({ code: nativeCode });

    await expect(authenticator.getCredential(REQUEST_OPTIONS)).rejects.toMatchObject({ code: expectedCode });
});

test.each([
    ['example.com', true],
    [undefined, false],
])('with the passkey domain %s, isSupported is %s', (passkeyDomain, expected) => {
    expect(createNativeAuthenticator(passkeyDomain).isSupported()).toBe(expected);
});
