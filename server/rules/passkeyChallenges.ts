import { randomBytes } from 'node:crypto';
import { decodeClientDataJSON } from '@simplewebauthn/server/helpers';
import { ApiError } from '../ApiError';
import { getTimestamp, type Context } from './context';
import { computeSha256 } from './hashing';
import { consumeRateLimit } from './rateLimits';

const CHALLENGE_BYTE_COUNT = 32;
const CHALLENGE_LIFETIME_MINUTES = 5;

export function getRelyingPartyId({ settings }: Context): string {
    return new URL(settings.publicUrl).hostname;
}

/** iOS reports `https://<relying party id>` as its origin, and Android the hash of the app's signing certificate. */
function listAllowedOrigins(context: Context): string[] {
    const { publicUrl, webOrigins, androidCertFingerprints } = context.settings;
    const androidOrigins = androidCertFingerprints.map((fingerprint) => {
        const certificateHash = Buffer.from(fingerprint.replaceAll(':', ''), 'hex');
        return `android:apk-key-hash:${certificateHash.toString('base64url')}`;
    });
    return [new URL(publicUrl).origin, `https://${getRelyingPartyId(context)}`, ...webOrigins, ...androidOrigins];
}

export function rejectPasskey(): never {
    throw new ApiError('passkeyRejected');
}

/** `memberId` is the member who is adding a passkey, or `null` for a sign-in. */
export async function issueChallenge(context: Context, memberId: string | null, network: string) {
    const challenge = randomBytes(CHALLENGE_BYTE_COUNT).toString('base64url');
    const expiresAt = getTimestamp(context, CHALLENGE_LIFETIME_MINUTES);
    await context.store.runTransaction(async (transaction) => {
        await transaction.acquireLocks('network', [network]);
        await consumeRateLimit(context, transaction, { eventType: 'networkChallenges', subject: network });
        await transaction.challenges.insert({ challengeHash: computeSha256(challenge), memberId, expiresAt });
    });
    return { challenge, timeout: CHALLENGE_LIFETIME_MINUTES * 60_000 };
}

function parseChallenge(clientDataJSON: string): string {
    try {
        return String(decodeClientDataJSON(clientDataJSON).challenge);
    } catch {
        return rejectPasskey();
    }
}

/**
 * Deletes the challenge in `clientDataJSON` in its own transaction, so that it is consumed even if verification fails.
 * SimpleWebAuthn keeps no state and would accept a replay. Returns the values that the response must match.
 */
export async function consumeChallenge(context: Context, memberId: string | null, clientDataJSON: string) {
    const challenge = parseChallenge(clientDataJSON);
    const storedChallenge = await context.store.runTransaction((transaction) =>
        transaction.challenges.delete(computeSha256(challenge)),
    );
    if (storedChallenge?.memberId !== memberId || storedChallenge.expiresAt <= getTimestamp(context)) {
        rejectPasskey();
    }
    return {
        expectedChallenge: challenge,
        expectedOrigin: listAllowedOrigins(context),
        expectedRPID: getRelyingPartyId(context),
        requireUserVerification: true,
    };
}

/** Adds the fields that SimpleWebAuthn requires and that some platforms omit. */
export function completeCredential<Response>({ id, response }: { id: string; response: Response }) {
    return { id, rawId: id, type: 'public-key' as const, response, clientExtensionResults: {} };
}
