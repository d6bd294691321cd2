import { randomUUID } from 'node:crypto';
import { verifyRegistrationResponse } from '@simplewebauthn/server';
import { COSEALG, decodeAttestationObject, isoBase64URL } from '@simplewebauthn/server/helpers';
import { MAX_PASSKEY_COUNT } from '@contract/limits';
import type { Passkey, PasskeyAttestation, PasskeyCreationOptions, PasskeyList } from '@contract/passkeys';
import { ApiError } from '../ApiError';
import type { Account, PasskeyRow } from '../store/accountTables';
import { requireFound, runAsMember } from './access';
import { getTimestamp, type Context } from './context';
import {
    completeCredential,
    consumeChallenge,
    getRelyingPartyId,
    issueChallenge,
    rejectPasskey,
} from './passkeyChallenges';

const KEY_ALGORITHMS = [COSEALG.ES256, COSEALG.EdDSA, COSEALG.RS256];

function assertBelowPasskeyLimit(passkeys: PasskeyRow[]): void {
    if (passkeys.length >= MAX_PASSKEY_COUNT) {
        throw new ApiError('passkeyListFull');
    }
}

export async function createCreationOptions(
    context: Context,
    actor: Account,
    network: string,
): Promise<PasskeyCreationOptions> {
    const passkeys = await context.store.passkeys.listByMember(actor.id);
    assertBelowPasskeyLimit(passkeys);
    const { challenge, timeout } = await issueChallenge(context, actor.id, network);
    return {
        challenge,
        timeout,
        rp: { id: getRelyingPartyId(context), name: 'Gidung' },
        user: {
            id: isoBase64URL.fromUTF8String(actor.id),
            name: actor.email,
            displayName: actor.nickname ?? actor.email,
        },
        pubKeyCredParams: KEY_ALGORITHMS.map((alg) => ({ type: 'public-key', alg })),
        attestation: 'none',
        excludeCredentials: passkeys.map(({ credentialId }) => ({ type: 'public-key', id: credentialId })),
        authenticatorSelection: { residentKey: 'required', requireResidentKey: true, userVerification: 'required' },
    };
}

/** The options ask for no attestation. Given certificates, SimpleWebAuthn would fetch the revocation URLs in them. */
function isCertificateFree({ response }: PasskeyAttestation): boolean {
    try {
        const attestationObject = decodeAttestationObject(isoBase64URL.toBuffer(response.attestationObject));
        const format = attestationObject.get('fmt');
        return format === 'none' || (format === 'packed' && !attestationObject.get('attStmt').get('x5c'));
    } catch {
        return false;
    }
}

export async function addPasskey(context: Context, actor: Account, attestation: PasskeyAttestation): Promise<Passkey> {
    const expectations = await consumeChallenge(context, actor.id, attestation.response.clientDataJSON);
    if (!isCertificateFree(attestation)) {
        rejectPasskey();
    }
    const { registrationInfo } = await verifyRegistrationResponse({
        ...expectations,
        response: completeCredential(attestation),
        supportedAlgorithmIDs: KEY_ALGORITHMS,
    }).catch(rejectPasskey);
    const { credential } = registrationInfo ?? rejectPasskey();
    if (credential.id !== attestation.id) {
        rejectPasskey();
    }

    return runAsMember(context, actor, async (transaction, member) => {
        assertBelowPasskeyLimit(await transaction.passkeys.listByMember(member.id));
        await transaction.acquireLocks('credential', [credential.id]);
        if (await transaction.passkeys.findByCredentialId(credential.id)) {
            rejectPasskey();
        }
        const passkey: PasskeyRow = {
            id: randomUUID(),
            memberId: member.id,
            credentialId: credential.id,
            publicKey: isoBase64URL.fromBuffer(credential.publicKey),
            signatureCount: credential.counter,
            createdAt: getTimestamp(context),
            lastUsedAt: null,
        };
        await transaction.passkeys.insert(passkey);
        return passkey;
    });
}

export async function listPasskeys(context: Context, actor: Account): Promise<PasskeyList> {
    return { items: await context.store.passkeys.listByMember(actor.id) };
}

export function removePasskey(context: Context, actor: Account, passkeyId: string): Promise<void> {
    return runAsMember(context, actor, async (transaction, member) => {
        const passkeys = await transaction.passkeys.listByMember(member.id);
        const passkey = requireFound(passkeys.find(({ id }) => id === passkeyId));
        await transaction.passkeys.delete(passkey.id);
    });
}
