import { verifyAuthenticationResponse } from '@simplewebauthn/server';
import { isoBase64URL } from '@simplewebauthn/server/helpers';
import type { Session } from '@contract/auth';
import type { PasskeyAssertion, PasskeyRequestOptions } from '@contract/passkeys';
import { ApiError } from '../ApiError';
import type { ReadonlyTables } from '../store/store';
import { getTimestamp, type Context } from './context';
import {
    completeCredential,
    consumeChallenge,
    getRelyingPartyId,
    issueChallenge,
    rejectPasskey,
} from './passkeyChallenges';
import { createSession } from './sessions';

export async function createRequestOptions(context: Context, network: string): Promise<PasskeyRequestOptions> {
    const { challenge, timeout } = await issueChallenge(context, null, network);
    return { challenge, timeout, rpId: getRelyingPartyId(context), userVerification: 'required' };
}

async function getPasskeyWithOwner(tables: ReadonlyTables, credentialId: string) {
    const passkey = await tables.passkeys.findByCredentialId(credentialId);
    const owner = passkey && (await tables.members.findById(passkey.memberId));
    if (!passkey || !owner) {
        throw new ApiError('passkeyUnknown');
    }
    return { passkey, owner };
}

export async function verifyPasskey(context: Context, assertion: PasskeyAssertion): Promise<Session> {
    const expectations = await consumeChallenge(context, null, assertion.response.clientDataJSON);
    const { email } = (await getPasskeyWithOwner(context.store, assertion.id)).owner;
    return context.store.runTransaction(async (transaction) => {
        await transaction.acquireLocks('account', [email]);
        const { passkey, owner } = await getPasskeyWithOwner(transaction, assertion.id);
        const { verified, authenticationInfo } = await verifyAuthenticationResponse({
            ...expectations,
            response: completeCredential(assertion),
            credential: {
                id: passkey.credentialId,
                publicKey: isoBase64URL.toBuffer(passkey.publicKey),
                counter: passkey.signatureCount,
            },
        }).catch(rejectPasskey);
        if (!verified) {
            rejectPasskey();
        }
        await transaction.passkeys.update(passkey.id, {
            signatureCount: authenticationInfo.newCounter,
            lastUsedAt: getTimestamp(context),
        });
        return createSession(context, transaction, owner);
    });
}
