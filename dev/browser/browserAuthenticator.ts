import { browserSupportsWebAuthn, startAuthentication, startRegistration } from '@simplewebauthn/browser';
import { type PasskeyAuthenticator, PasskeyError } from '@/services/passkeys/PasskeyAuthenticator';

function handleRejection({ name }: Error): null {
    // WebAuthn reports a cancelled prompt and a missing passkey alike.
    if (name === 'NotAllowedError') {
        return null;
    }
    throw new PasskeyError(name === 'InvalidStateError' ? 'passkeyExists' : 'passkeyFailed');
}

export const browserAuthenticator: PasskeyAuthenticator = {
    isSupported: browserSupportsWebAuthn,
    createCredential: (optionsJSON) => startRegistration({ optionsJSON }).catch(handleRejection),
    getCredential: (optionsJSON) => startAuthentication({ optionsJSON }).catch(handleRejection),
};
