import type {
    PasskeyAssertion,
    PasskeyAttestation,
    PasskeyCreationOptions,
    PasskeyRequestOptions,
} from '@contract/passkeys';

export class PasskeyError extends Error {
    override readonly name = 'PasskeyError';

    constructor(readonly code: 'passkeyExists' | 'passkeyMissing' | 'passkeyFailed') {
        super(`The passkey prompt failed with code ${code}`);
    }
}

/** Each prompt resolves to `null` when the user cancels it, and rejects with a `PasskeyError` when it fails. */
export interface PasskeyAuthenticator {
    isSupported(): boolean;
    createCredential(options: PasskeyCreationOptions): Promise<PasskeyAttestation | null>;
    getCredential(options: PasskeyRequestOptions): Promise<PasskeyAssertion | null>;
}
