import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';

export const PUBLIC_URL = 'https://gidung.example';

const FLAGS = { userPresent: 0x01, userVerified: 0x04, attestedCredential: 0x40 };

function computeSha256(data: string | Buffer): Buffer {
    return createHash('sha256').update(data).digest();
}

function buildAuthenticatorData(rpId: string, isUserVerified: boolean, attestedCredential?: Buffer): Buffer {
    const flags =
        FLAGS.userPresent |
        (isUserVerified ? FLAGS.userVerified : 0) |
        (attestedCredential ? FLAGS.attestedCredential : 0);
    // Synced passkeys always report a signature count of 0, so the count cannot detect a replay.
    const signatureCount = Buffer.alloc(4);
    return Buffer.concat([
        computeSha256(rpId),
        Buffer.from([flags]),
        signatureCount,
        attestedCredential ?? Buffer.alloc(0),
    ]);
}

/** One ES256 passkey, producing the byte formats of the WebAuthn standard. */
export function createSoftwareAuthenticator(credentialId = randomBytes(16)) {
    const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
    const id = credentialId.toString('base64url');

    function buildAttestedCredential(): Buffer {
        const { x, y } = publicKey.export({ format: 'jwk' });
        // COSE labels: key type EC2, algorithm ES256, curve P-256, x, y.
        const coseKey = new Map<number, number | Uint8Array>([
            [1, 2],
            [3, -7],
            [-1, 1],
            [-2, Buffer.from(x!, 'base64url')],
            [-3, Buffer.from(y!, 'base64url')],
        ]);
        const aaguid = Buffer.alloc(16);
        return Buffer.concat([aaguid, Buffer.from([0, credentialId.length]), credentialId, isoCBOR.encode(coseKey)]);
    }

    return {
        credentialId,
        createCredential(
            options,
            { origin = PUBLIC_URL, isUserVerified = true, format = 'none', statement = new Map() } = {},
        ) {
            const clientData = JSON.stringify({ type: 'webauthn.create', challenge: options.challenge, origin });
            const authData = buildAuthenticatorData(options.rp.id, isUserVerified, buildAttestedCredential());
            const attestation = new Map(Object.entries({ fmt: format, attStmt: statement, authData }));
            return {
                id,
                response: {
                    clientDataJSON: Buffer.from(clientData).toString('base64url'),
                    attestationObject: Buffer.from(isoCBOR.encode(attestation)).toString('base64url'),
                },
            };
        },
        createAssertion(options, { origin = PUBLIC_URL, isUserVerified = true } = {}) {
            const clientData = JSON.stringify({ type: 'webauthn.get', challenge: options.challenge, origin });
            const authenticatorData = buildAuthenticatorData(options.rpId, isUserVerified);
            const signature = sign('sha256', Buffer.concat([authenticatorData, computeSha256(clientData)]), privateKey);
            return {
                id,
                response: {
                    clientDataJSON: Buffer.from(clientData).toString('base64url'),
                    authenticatorData: authenticatorData.toString('base64url'),
                    signature: signature.toString('base64url'),
                },
            };
        },
    };
}
