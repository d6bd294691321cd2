import { Passkey, type PasskeyError as NativePasskeyError } from 'react-native-passkey';
import { type PasskeyAuthenticator, PasskeyError } from '../passkeys/PasskeyAuthenticator';

/** react-native-passkey rejects with a plain object, whose `error` is the same on both platforms. */
function handleRejection({ error }: NativePasskeyError): null {
    switch (error) {
        case 'UserCancelled':
            return null;
        case 'CredentialAlreadyExists':
            throw new PasskeyError('passkeyExists');
        case 'NoCredentials':
            throw new PasskeyError('passkeyMissing');
        default:
            throw new PasskeyError('passkeyFailed');
    }
}

/** Without a `passkeyDomain` the build has no associated domain, and the system would refuse every prompt. */
export function createNativeAuthenticator(passkeyDomain: string | undefined): PasskeyAuthenticator {
    return {
        isSupported: () => Boolean(passkeyDomain) && Passkey.isSupported(),
        createCredential: (options) => Passkey.create(options).catch(handleRejection),
        getCredential: (options) => Passkey.get(options).catch(handleRejection),
    };
}
